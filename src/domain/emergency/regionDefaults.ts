import type { PlanTemplate } from '@/schemas/actionPlan';
import type { EnglishVariant } from '@/schemas/languages';

import { EMERGENCY_NUMBERS, isKnownCountry } from './emergencyNumbers';

export type PaperSize = 'A4' | 'Letter';

interface RegionDefaults {
  emergencyNumber: string;
  template: PlanTemplate;
  englishVariant: EnglishVariant;
  paperSize: PaperSize;
}

const FALLBACK_EMERGENCY_NUMBER = '112';

const NORTH_AMERICA_REGION_CODES: (string | null)[] = ['US', 'GU', 'PR', 'VI', 'CA'];

const LETTER_REGION_CODES = [...NORTH_AMERICA_REGION_CODES, 'CL', 'CO', 'CR', 'MX', 'PH', 'VE'];

export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  const emergencyNumber = isKnownCountry(regionCode)
    ? EMERGENCY_NUMBERS[regionCode]
    : FALLBACK_EMERGENCY_NUMBER;
  const isNorthAmerica = NORTH_AMERICA_REGION_CODES.includes(regionCode);
  return {
    emergencyNumber,
    template: isNorthAmerica ? 'northAmerica' : 'international',
    englishVariant: isNorthAmerica ? 'en-US' : 'en-GB',
    paperSize: LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4',
  };
}
