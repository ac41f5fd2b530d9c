import type { Translation } from '../../keys';

export const anchor: Translation<'anchor'> = {
  title: 'Guardia de fondeo',
  standing: {
    off: 'Desactivada',
    noFix: 'Sin posición: no se puede detectar el garreo',
    poorFix: 'GPS impreciso: no se puede detectar el garreo',
    inside: 'Dentro del círculo de borneo',
    edge: 'En el límite del círculo de borneo',
    outside: 'Fuera del círculo de borneo',
  },
  distance: 'Distancia',
  bearing: 'Demora al ancla',
  plot: 'El círculo de borneo, con el barco y su estela',
  radius: {
    label: 'Radio de borneo',
    less: 'Reducir el radio',
    more: 'Aumentar el radio',
    hint: 'Suma la cadena filada y la eslora. La alarma suena al superar este radio más el error del GPS.',
  },
  point: {
    title: 'Posición del ancla',
    hint: 'Arrastra el ancla hasta donde está o muévela con las flechas en pasos de %{step}.',
    north: 'Mover el ancla al norte',
    east: 'Mover el ancla al este',
    south: 'Mover el ancla al sur',
    west: 'Mover el ancla al oeste',
  },
  change: {
    radius: '¿Cambiar el radio de %{from} a %{to}?',
    point: '¿Mover el ancla %{distance}?',
    apply: 'Aplicar',
    discarded: 'El cambio en la guardia de fondeo no se ha aplicado.',
  },
  start: 'Iniciar la guardia aquí',
  startHint: 'Inicia la guardia al dar fondo. Después puedes corregir la posición del ancla.',
  needsFix: 'La guardia de fondeo necesita una posición GPS.',
  checkGps: 'Comprobar el GPS',
  end: {
    open: 'Terminar la guardia…',
    title: '¿Terminar la guardia de fondeo?',
    text: 'No sonará ninguna alarma si el ancla garrea y se borrará la estela.',
    confirm: 'Terminar la guardia',
  },
};
