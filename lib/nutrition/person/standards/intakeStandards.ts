export const STANDARD_IDS = ['us', 'efsa', 'korea'] as const;

export type StandardId = (typeof STANDARD_IDS)[number];

interface IntakeStandard {
  name: string;
  /** Follows "the" in a sentence. */
  description: string;
  citation: string;
}

export const INTAKE_STANDARDS: Record<StandardId, IntakeStandard> = {
  us: {
    name: 'US & Canada',
    description: 'US and Canadian reference intakes',
    citation:
      'National Academies, Dietary Reference Intakes for Sodium and Potassium (2019), Appendix J',
  },
  efsa: {
    name: 'Europe',
    description: 'European (EFSA) reference values',
    citation:
      'EFSA’s DRV Finder, summary tables (2017), sodium opinion (2019) and overview of upper levels (2025)',
  },
  korea: {
    name: 'Korea',
    description: 'Korean reference intakes',
    citation:
      'Ministry of Health and Welfare and Korean Nutrition Society, 2025 Dietary Reference Intakes for Koreans',
  },
};

/** The European Economic Area, Switzerland and the United Kingdom. */
const EUROPEAN_REGION_CODES =
  'AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK';

export function getRegionalStandardId(regionCode: string | null): StandardId {
  if (regionCode === 'KR') return 'korea';
  return EUROPEAN_REGION_CODES.split(' ').includes(regionCode ?? '') ? 'efsa' : 'us';
}
