import { decodeHTML } from 'entities';

import type { Chart } from '../../contract/charts';

const MAX_CREDIT_LENGTH = 200;

/** A file's attribution is HTML, and the app shows only text with one link. */
export function creditOf(attribution: string, chartName: string): Chart['credit'] {
  const text = decodeHTML(attribution.replace(/<br\s*\/?>/gi, ' ').replace(/<[^<>]*>/g, ''))
    .replace(/\s+/g, ' ')
    .trim();
  const link = /href\s*=\s*["']?(https?:\/\/[^\s"'>]+)/i.exec(attribution);
  return {
    text: (text || chartName).slice(0, MAX_CREDIT_LENGTH),
    url: link && decodeHTML(link[1]),
  };
}
