import type { Translation } from '../../keys';

export const anchor: Translation<'anchor'> = {
  title: 'Guardia de fondeo',
  standing: {
    off: 'Desactivada',
    noFix: 'Sin posición: no hay vigilancia',
    poorFix: 'GPS demasiado impreciso',
    inside: 'Dentro del círculo de borneo',
    edge: 'En el límite del círculo de borneo',
    outside: 'Fuera del círculo de borneo',
  },
  distance: 'Al ancla',
  bearing: 'Demora al ancla',
  plot: 'El círculo de borneo, con el barco y su estela',
  radius: {
    label: 'Radio de borneo',
    less: 'Reducir el radio',
    more: 'Aumentar el radio',
    hint: 'Cuenta la cadena filada y la eslora. La alarma suena al superar este radio más la precisión del GPS.',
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
  startHint: 'Iníciala al largar el ancla. Después puedes corregir su posición.',
  needsFix: 'La guardia de fondeo necesita una posición GPS.',
  checkGps: 'Comprobar el GPS',
  end: {
    open: 'Terminar la guardia…',
    title: '¿Terminar la guardia de fondeo?',
    text: 'No sonará ninguna alarma si el ancla garrea y se borrará la estela.',
    confirm: 'Terminar la guardia',
  },
};
