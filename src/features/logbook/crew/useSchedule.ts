import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CrewMember } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { turnsOf, type Turn } from '../../../lib/crew/schedule';

/** The crew in the language's alphabetical order, and its watches in the day's. */
export function useSchedule(): { crew: CrewMember[]; turns: Turn[] } {
  const services = useServices();
  const { compare } = useWording();
  const members = useStore(services.crew.state).items;
  const slots = useStore(services.watchSlots.state).items;
  return useMemo(() => {
    const crew = [...members].sort((a, b) => compare(a.name, b.name));
    return { crew, turns: turnsOf(slots, crew) };
  }, [members, slots, compare]);
}
