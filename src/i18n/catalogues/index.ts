import type { Language } from '../../lib/settings';
import type { Catalogue } from '../keys';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

export const CATALOGUES: Record<Language, Catalogue> = { en, de, es, pt, fr };
