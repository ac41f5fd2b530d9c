import type { Translation } from '../../keys';

export const sync: Translation<'sync'> = {
  start: {
    title: 'Planear em casa, navegar a bordo',
    text: 'Crie uma chave num dispositivo e introduza-a nos outros. Não é preciso ter conta.',
    create: 'Criar uma chave',
  },
  join: {
    title: 'Introduzir uma chave',
    hint: 'Escreva ou cole a do outro dispositivo. As maiúsculas e os hífenes são indiferentes.',
    merges:
      'Os dados deste dispositivo juntam-se aos dos outros. Se ambos tiverem dados da embarcação, ficam os já sincronizados.',
    confirm: 'Começar a sincronizar',
    unknown: 'O servidor não conhece esta chave. Compare-a com a do outro dispositivo.',
    done: 'A chave foi aceite.',
  },
  key: {
    title: 'Chave de sincronização',
    hint: 'Introduza-a nos seus outros dispositivos. Quem a tiver pode ler, alterar e apagar os seus dados, e uma chave perdida não se recupera.',
    copy: 'Copiar',
    share: 'Partilhar',
    copyFailed: 'Não foi possível copiar a chave. Selecione-a e copie-a à mão.',
    message: 'Chave de sincronização do Alidade: %{key}',
  },
  state: {
    off: 'Desligada',
    starting: 'A ler a chave…',
    syncing: 'A sincronizar…',
    synced: 'Sincronizado: %{when}',
    waiting: 'À espera do servidor',
    paused: 'Sincronização em pausa',
  },
  pause: {
    otherServer: 'Endereço do servidor alterado',
    unknownKey: 'Chave desconhecida',
    unknownCursor: 'Servidor reposto',
    quotaFull: 'Sem espaço no servidor',
  },
  last: 'Última vez: %{date}, %{time}',
  upToDate: 'Em dia',
  never: 'Ainda por sincronizar',
  waiting: {
    one: '%{count} alteração pendente',
    other: '%{count} alterações pendentes',
  },
  noneWaiting: 'Sem alterações pendentes',
  setAside: {
    one: 'Não foi possível ler %{count} item de outro dispositivo. Veja se há uma atualização da aplicação.',
    other:
      'Não foi possível ler %{count} itens de outros dispositivos. Veja se há uma atualização da aplicação.',
  },
  now: 'Sincronizar agora',
  busy: 'Um momento…',
  registerAgain: 'Voltar a registar a chave',
  moveKey: 'Usar a chave em %{address}',
  goBack: 'Voltar a %{address}',
  problems: {
    notAKey: 'Uma chave tem 26 letras e algarismos, e nenhum U. Verifique o que escreveu.',
    storage:
      'O dispositivo não conseguiu guardar a alteração. Verifique se tem espaço livre e tente de novo.',
    noServer:
      'A sincronização precisa de um endereço de servidor. Sem ele, pode passar rotas, trajetos e marcas em ficheiros GPX.',
    otherServer:
      'O endereço do servidor mudou, e a chave só segue para lá se concordar. Esse servidor recebe então todos os seus dados sincronizados, e o anterior mantém a sua cópia. Altere o endereço também nos outros dispositivos.',
    unknownKey:
      'O servidor já não conhece esta chave. Outro dispositivo pode ter apagado a cópia do servidor. Os seus dados continuam aqui e seguem para o servidor se voltar a registar a chave.',
    unknownCursor:
      'O servidor foi reposto num estado anterior. Os seus dados continuam aqui. Tente de novo para voltar a sincronizar tudo.',
    quotaFull:
      'Esgotou o seu espaço no servidor (%{size}\u00a0MB). Exporte saídas antigas e elimine-as.',
    pushTooLarge:
      'O servidor recusou um envio por ser demasiado grande. Peça a quem o gere que permita %{size}\u00a0MB.',
  },
  privacy: {
    title: 'O que o servidor pode ler',
    sent: 'Com a sincronização ligada, o servidor guarda as suas rotas, marcas, saídas terminadas com os registos, tripulação, escala de quartos, dados da embarcação, abastecimentos e as horas, distâncias e consumos a motor.',
    readable: 'Os dados não ficam cifrados, pelo que quem gere o servidor os pode ler.',
    kept: 'O trajeto em gravação, os alvos AIS, as cartas guardadas e as definições ficam neste dispositivo.',
  },
  stopHere: {
    action: 'Deixar de sincronizar neste dispositivo',
    question: 'Deixar de sincronizar aqui?',
    text: 'Este dispositivo mantém os dados e esquece a chave, e as alterações pendentes não são enviadas. Os outros continuam. Precisará da chave para voltar ou para apagar a cópia do servidor.',
    confirm: 'Deixar de sincronizar',
    done: 'Este dispositivo já não sincroniza.',
  },
  eraseServerCopy: {
    action: 'Apagar a cópia do servidor',
    question: 'Apagar a cópia do servidor?',
    text: 'O servidor apaga a chave e tudo o que guarda com ela. Não é possível anular. Cada dispositivo mantém os seus dados e deixa de sincronizar.',
    confirm: 'Apagar a cópia',
    done: 'A cópia do servidor foi apagada.',
  },
  redrawn: {
    title: 'Rota alterada noutro dispositivo',
    text: 'Ainda está a seguir a versão anterior.',
    accept: 'Seguir a nova',
    decline: 'Manter esta',
  },
  editor: {
    changed: 'Outro dispositivo alterou esta rota. As alterações feitas aqui prevalecem.',
    deleted: 'Outro dispositivo eliminou esta rota. Ao guardar, é reposta.',
  },
};
