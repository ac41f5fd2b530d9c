import type { Translation } from '../../keys';

export const watch: Translation<'watch'> = {
  running: {
    title: 'O Alidade está de vigia',
    body: 'A posição e os alarmes continuam ativos com o ecrã bloqueado.',
  },
  stopped: {
    title: 'Os alarmes deixaram de funcionar',
    body: 'O Alidade está sem posição ou deixou de funcionar. Abra a aplicação e verifique onde está a embarcação.',
  },
  channels: {
    distress: 'Homem ao mar e socorro',
    collision: 'Risco de abalroamento',
    anchor: 'Vigia de fundeio',
    warning: 'Posição, gateway e combustível',
  },
  limits: {
    location: {
      title: 'Sem alarmes com o ecrã bloqueado',
      text: 'Ative a localização para o Alidade.',
    },
    precision: {
      title: 'A posição do dispositivo é aproximada',
      text: 'Ative a localização exata.',
    },
    refused: {
      title: 'O sistema bloqueou os alarmes em segundo plano',
      text: 'Mantenha o ecrã ligado e verifique as definições da aplicação.',
    },
    noGps: {
      title: 'Mantenha o ecrã ligado',
      text: 'Este iPad não tem posição GPS própria. Se for bloqueado, os alarmes podem parar.',
    },
    notifications: {
      title: 'Os alarmes podem passar despercebidos',
      text: 'Permita as notificações com som.',
    },
  },
  fault: {
    title: 'Não funciona: %{job}',
    text: 'Reinicie a aplicação.',
    how: 'Feche o Alidade por completo e volte a abri-lo. A rota, o trajeto e a vigia de fundeio continuam.',
    jobs: {
      position: 'posição',
      steering: 'correção de rumo',
      ais: 'alarme AIS',
      anchor: 'vigia de fundeio',
      mob: 'MOB',
      fuel: 'cálculo de combustível',
      log: 'registo do trajeto e do diário',
      depth: 'leitura da sonda',
      lockedScreen: 'alarme com ecrã bloqueado',
      downloads: 'transferência de vento e cartas',
      storage: 'gravação de dados',
      sync: 'sincronização',
    },
  },
  browser:
    'Num navegador web, os alarmes só funcionam com este separador em primeiro plano e o ecrã ligado. Para a noite, use a aplicação no telemóvel ou no tablet.',
};
