import type { PlanTemplate } from '@/schemas/actionPlan';

import { EMERGENCY_NUMBERS, isKnownCountry } from './emergencyNumbers';

export type PaperSize = 'A4' | 'Letter';

interface RegionDefaults {
  emergencyNumber: string;
  template: PlanTemplate;
  paperSize: PaperSize;
}

const FALLBACK_EMERGENCY_NUMBER = '112';

const NORTH_AMERICA_REGION_CODES: (string | null)[] = ['US', 'PR', 'CA'];

export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  const emergencyNumber = isKnownCountry(regionCode)
    ? EMERGENCY_NUMBERS[regionCode]
    : FALLBACK_EMERGENCY_NUMBER;
  return NORTH_AMERICA_REGION_CODES.includes(regionCode)
    ? { emergencyNumber, template: 'northAmerica', paperSize: 'Letter' }
    : { emergencyNumber, template: 'international', paperSize: 'A4' };
}
