import { fnddsSource } from './fndds/fnddsSource';
import { rdaSource } from './rda/rdaSource';
import type { Source } from './source';
import { usdaSource } from './usda/usdaSource';

/** The catalog's sources, in the order that Settings lists them. */
export const SOURCES: readonly Source[] = [usdaSource, fnddsSource, rdaSource];
