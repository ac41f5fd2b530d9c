import type { Credit } from '../ports';

/** Worded as the base map's is, so that a chart names OpenStreetMap once. */
export const COAST_CREDIT = {
  text: '© OpenStreetMap',
  url: 'https://www.openstreetmap.org/copyright',
} satisfies Credit;
