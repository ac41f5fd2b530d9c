import type { Translation } from '../../keys';

export const routes: Translation<'routes'> = {
  title: 'Rotas',
  new: 'Nova rota',
  numbered: 'Rota %{number}',
  active: 'Ativa',
  activate: 'Ativar rota',
  edit: 'Editar rota',
  rename: 'Mudar o nome da rota',
  delete: 'Eliminar rota',
  deleted: 'A rota «%{name}» foi eliminada.',
  deletedWhileActive:
    'A rota «%{name}» foi eliminada. A navegação continua até a terminar na carta.',
  waypointCount: {
    one: '%{count} waypoint',
    other: '%{count} waypoints',
  },
  empty: {
    title: 'Ainda não há rotas',
    text: 'Toque em + para criar a sua primeira rota.',
  },
  missing: {
    title: 'Rota não encontrada',
    text: 'Foi eliminada ou não está guardada neste dispositivo.',
    action: 'Ver todas as rotas',
  },
  figures: {
    distance: 'Distância',
    waypoints: 'Waypoints',
  },
  legs: {
    waypoint: 'Waypoint',
    bearing: 'Rumo\u00a0°%{true}',
    spokenStart: '%{name}, início da rota',
    spoken: '%{name}, rumo %{bearing}, a %{distance} do waypoint anterior',
  },
  showWhole: 'Ver toda a rota',
  editor: {
    save: 'Guardar rota',
    tapToAdd: 'Toque na carta para adicionar um waypoint',
    clickToAdd: 'Clique na carta para adicionar um waypoint',
    dragToMove: 'Arraste para mover, +\u00a0para inserir',
    needsTwo: 'São precisos dois waypoints para guardar.',
    howTo:
      'Coloque os waypoints na carta pela ordem em que vai navegar. Cada pernada aparece aqui com o rumo e a distância.',
    full: 'Uma rota pode ter no máximo %{count} waypoints. Elimine um ou continue numa nova rota.',
    rejoins:
      'Esta rota está ativa. Se guardar alterações aos waypoints, a navegação continua na pernada mais próxima.',
    search: 'Procurar porto ou marca',
    backToStart: 'Fechar a rota na partida',
    approximate:
      'A posição é aproximada e pode ficar em terra. Arraste o waypoint para a entrada do porto.',
    byCoordinates: 'Adicionar por coordenadas',
    showChart: 'Mostrar a carta',
    showList: 'Mostrar a lista de waypoints',
  },
  waypoint: {
    notHours: 'Escreva as horas, como 14, 1,5 ou 13:25.',
    stop: 'Escala, em horas',
    speed: 'Velocidade até aqui',
    note: 'Nota',
    optional: 'Deixe em branco para seguir à velocidade prevista.',
    new: 'Novo waypoint',
    add: 'Adicionar waypoint',
    insertBefore: 'Inserir um waypoint antes',
    delete: 'Eliminar waypoint',
  },
  waiting: 'A rota «%{name}» está em pausa.',
  resume: 'Retomar a rota',
};
