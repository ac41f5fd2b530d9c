import { CHART_LAYERS, type ChartLayer } from '../../../contract/charts';
import type { Credit, TileSource } from '../ports';
import type { Settings } from '../settings';
import { barToStoring } from './address';
import type { ChartPack } from './pack';

export type ChartSources = Pick<TileSource, 'templates' | 'credits'>;

export function distinctCredits(credits: Credit[]): Credit[] {
  return [...new Map(credits.map((credit) => [credit.text, credit])).values()];
}

export function storableLayers(templates: ChartSources['templates']): ChartLayer[] {
  return CHART_LAYERS.filter((layer) => barToStoring(templates[layer]) === null);
}

/** The build's sources with the skipper's in their place, credited along with the packs' own. */
export function chartSources(
  build: ChartSources,
  own: Settings['ownSources'],
  packCredits: readonly ChartPack['credits'][],
): ChartSources {
  const template = (layer: ChartLayer): string => own[layer]?.template ?? build.templates[layer];

  function credits(layer: ChartLayer): Credit[] {
    const text = own[layer]?.credit;
    const url = build.credits[layer].find((credit) => credit.text === text)?.url ?? null;
    const live = text ? [{ text, url }] : build.credits[layer];
    return distinctCredits([...live, ...packCredits.flatMap((stored) => stored[layer])]);
  }

  return {
    templates: { ...build.templates, base: template('base'), seamarks: template('seamarks') },
    credits: { ...build.credits, base: credits('base'), seamarks: credits('seamarks') },
  };
}
