import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable: 'Não é possível contactar o servidor. Tente de novo quando tiver internet.',
  noServer: 'Não há servidor configurado. Introduza o endereço nas Definições.',
  redirected:
    'O servidor redireciona para outro endereço. Introduza esse nas Definições. No Wi-Fi do porto, pode ter de iniciar sessão primeiro.',
  badAnswer:
    'Não foi possível ler a resposta do servidor. No Wi-Fi do porto, pode ter de iniciar sessão primeiro.',
  forbidden: 'O servidor recusou o acesso. Contacte quem o gere.',
  tooLargeForProxy:
    'O servidor não aceita um ficheiro deste tamanho. Tente um mais pequeno ou peça a quem o gere para aumentar o limite.',
  down: 'O servidor está fora de serviço. Tente mais tarde.',
  refused: 'O servidor não compreendeu o pedido. Veja se há uma atualização da aplicação.',
  busy: 'O servidor está ocupado. Tente de novo dentro de um minuto.',
  serverError: 'Ocorreu um erro no servidor. Tente mais tarde.',
  noStation: 'Não há nenhuma estação de maré a menos de %{distance}. Escolha outro local.',
  unknownStation: 'O servidor não conhece esta estação de maré. Escolha outra no editor de rotas.',
  noForecast: 'Não há previsão para esta zona. Pode importar um ficheiro GRIB.',
  notGrib: 'Não é um ficheiro GRIB. Escolha um que termine em .grb ou .grb2.',
  gribCut: 'O ficheiro GRIB está incompleto. Transfira-o de novo.',
  gribDamaged: 'O ficheiro GRIB está danificado. Transfira-o de novo.',
  gribNoWind: 'O ficheiro GRIB não contém vento à superfície. Peça um com vento a 10\u00a0m.',
  gribProjected:
    'O ficheiro GRIB tem uma grelha projetada. Peça um com grelha regular de latitude e longitude.',
  gribUnsupported:
    'O ficheiro GRIB usa uma compressão que o Alidade não consegue ler. Experimente outro fornecedor.',
  gribTooLarge:
    'O ficheiro GRIB excede %{size}\u00a0MB ou fica demasiado grande ao descomprimir. Peça uma zona menor ou menos dias.',
  gribOutsideArea: 'O ficheiro GRIB não tem vento para esta zona.',
  address: {
    title: 'Endereço do servidor',
    field: 'Endereço',
    none: 'Sem endereço de servidor',
    enter: 'Introduzir endereço',
    purpose:
      'As marés, o vento, a importação GRIB, a sincronização e as cartas adicionais vêm de um servidor Alidade. Peça o endereço a quem o gere.',
    hint: 'Por exemplo, %{example}',
    check: 'Verificar e guardar',
    saveAnyway: 'Guardar mesmo assim',
    found: 'O servidor respondeu. O endereço foi guardado.',
    changed: 'O endereço do servidor foi alterado.',
    reset: 'Usar o endereço predefinido',
    remove: 'Remover o endereço',
    invalid:
      'Não é um endereço de servidor. Escreva um nome ou um endereço IP, com porta se necessário e sem palavra-passe.',
    silent:
      '%{address} não responde. Verifique o endereço, a sua ligação e o certificado do servidor. Se estiver sem ligação, pode guardá-lo mesmo assim.',
    foreign:
      'Algo responde em %{address}, mas não é um servidor Alidade. No Wi-Fi do porto, pode ter de iniciar sessão primeiro.',
    unencrypted:
      'Esta ligação não é cifrada. Outros na rede podem ler as posições e a chave de sincronização.',
    noCharts: 'Sem endereço de servidor não há cartas do servidor.',
    plainHttp: {
      local:
        'O iOS só permite http não cifrado na rede local. Escreva um endereço que comece por https://.',
      loopback:
        'O navegador bloqueia http não cifrado nesta página segura. Escreva um endereço que comece por https://.',
      none: 'O Android não permite http não cifrado. Escreva um endereço que comece por https://.',
    },
  },
};
