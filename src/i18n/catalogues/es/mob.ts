import type { Translation } from '../../keys';

export const mob: Translation<'mob'> = {
  title: 'Hombre al agua',
  short: 'MOB',
  hold: 'Mantén pulsado %{seconds}\u00a0s para marcar la posición',
  holdLonger: 'Mantén pulsado %{seconds}\u00a0s',
  holdLabel: 'Hombre al agua: mantén pulsado para dar la alarma',
  open: 'Abrir la pantalla MOB',
  since: 'Hora de la caída: %{time}',
  about:
    'MOB marca la posición, da la alarma y te guía de vuelta. No envía ninguna llamada de socorro.',
  elapsed: 'Tiempo en el agua',
  place: 'Posición MOB',
  pointer: {
    course: 'Rumbo arriba',
    north: 'Norte arriba',
    none: 'Sin demora',
  },
  stale: 'Posición antigua: se tomó %{duration} antes de la alarma.',
  late: 'Posición tardía: se tomó %{duration} después de la alarma.',
  brief: {
    stale: 'Posición tomada %{duration} antes del MOB',
    late: 'Posición tomada %{duration} tras el MOB',
  },
  awaitingFix: 'Aún no hay posición. Se marcará la primera que llegue.',
  boatUnknown: 'Se desconoce la posición del barco. No perder de vista a la persona.',
  manoeuvre: {
    title: 'Maniobra',
    sail: 'A vela',
    motor: 'A motor',
  },
  steps: {
    shout: 'Gritar «¡Hombre al agua!». Lanzar el aro salvavidas.',
    point: 'Que alguien señale a la persona sin perderla de vista.',
    mayday: 'Durante la maniobra, que alguien emita el MAYDAY.',
    tack: 'Virar ya por avante, con el foque acuartelado y la mayor cazada.',
    circle: 'Arribar y enrollar el foque. Trasluchar, amollar la mayor y orzar hacia la persona.',
    turn: 'Reducir la velocidad y virar hacia la banda por la que ha caído.',
    approach: 'Aproximarse despacio, proa al viento.',
    recover: 'Parar a su lado, motor en punto muerto. Asegurar a la persona e izarla.',
  },
  mayday: 'Llamada MAYDAY',
  end: {
    ask: 'Terminar MOB…',
    title: '¿Terminar la maniobra MOB?',
    text: 'El cronómetro se para y los instrumentos dejan de apuntar a la posición, que queda en el diario.',
    confirm: 'Terminar MOB',
    keep: 'Seguir buscando',
  },
};
