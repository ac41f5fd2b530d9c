import type { Services } from '../../src/services/startServices';

/** Two watches of two: four hours on, four hours off. */
export function signOnDemoCrew({ crew, watchSlots }: Services): void {
  const teams = [
    [
      crew.save({ name: 'Hannah Reid', role: 'skipper' }),
      crew.save({ name: 'João Matos', role: 'hand' }),
    ],
    [
      crew.save({ name: 'Émile Caradec', role: 'mate' }),
      crew.save({ name: 'Sören Voß', role: 'hand' }),
    ],
  ];
  const changes = ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'];
  changes.forEach((startHHMM, index) =>
    watchSlots.save({
      startHHMM,
      endHHMM: changes[(index + 1) % changes.length],
      crewIds: teams[index % teams.length].map(({ id }) => id),
    }),
  );
}
