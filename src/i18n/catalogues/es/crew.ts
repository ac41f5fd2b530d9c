import type { Translation } from '../../keys';

export const crew: Translation<'crew'> = {
  title: 'Tripulación y guardias',
  schedule: 'Turnos de guardia',
  share: 'Compartir los turnos',
  onNow: 'De guardia ahora',
  next: 'Próxima guardia · %{time}',
  nobody: 'Nadie',
  shipsTime: 'A diario, en hora de a bordo (%{offset})',
  timeNow: 'ahora\u00a0%{time}',
  roles: {
    skipper: 'Patrón',
    mate: 'Segundo de a bordo',
    watchLeader: 'Jefe de guardia',
    hand: 'Tripulante',
    guest: 'Invitado',
  },
  members: {
    title: 'Tripulación',
    add: 'Añadir tripulante',
    edit: 'Editar tripulante',
    role: 'Función a bordo',
    deleted: '%{name} ya no figura en la tripulación.',
    empty: {
      title: 'Aún no hay tripulación',
      text: 'Añade a quienes van a bordo y reparte después las guardias.',
    },
  },
  watches: {
    title: 'Guardias',
    add: 'Añadir guardia',
    edit: 'Editar guardia',
    start: 'Inicio',
    end: 'Fin',
    daily: 'La guardia se repite cada día y puede pasar de la medianoche.',
    who: '¿Quién hace esta guardia?',
    needsCrew: 'Elige al menos a una persona.',
    deleted: 'Se ha eliminado la guardia %{times}.',
    empty: {
      title: 'Aún no hay guardias',
      text: 'Fija los horarios y verás de un vistazo quién está en cubierta.',
    },
  },
  cover: {
    title: 'Horas cubiertas',
    whole: 'Las 24 horas están cubiertas.',
    gaps: 'Nadie de guardia: %{times}',
    overlaps: 'Guardias solapadas: %{times}',
  },
  text: {
    title: 'Turnos de guardia: %{name}',
  },
  change: {
    title: 'Cambio de guardia',
    scheduled: 'Guardia prevista (%{time}): %{names}',
    who: '¿Quién entra de guardia?',
    others: 'Otros nombres',
    commas: 'Separa los nombres con comas.',
    needsName: 'Indica al menos una persona.',
    nameTooLong: 'Un nombre es demasiado largo. Acórtalo o separa los nombres con comas.',
    log: 'Anotar el cambio de guardia',
  },
};
