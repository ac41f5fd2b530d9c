export const NATURES_OF_DISTRESS = ['sinking', 'flooding', 'fire', 'aground', 'mob'] as const;
export type NatureOfDistress = (typeof NATURES_OF_DISTRESS)[number];

/** Only numbers with a published source. docs/credits.md names them. */
export const EMERGENCY_NUMBERS = [
  { service: 'eu', number: '112' },
  { service: 'uk', number: '999' },
  { service: 'germany', number: '+49 421 536870' },
  { service: 'germanyMobile', number: '124 124' },
  { service: 'france', number: '196' },
  { service: 'spain', number: '900 202 202' },
  { service: 'brazil', number: '185' },
  { service: 'us', number: '911' },
] as const;
