import type { PlanTemplate } from '@/schemas/actionPlan';

export type PaperSize = 'A4' | 'Letter';

interface RegionDefaults {
  emergencyNumber: string;
  template: PlanTemplate;
  paperSize: PaperSize;
}

const FALLBACK: RegionDefaults = {
  emergencyNumber: '112',
  template: 'international',
  paperSize: 'A4',
};

const NORTH_AMERICA: RegionDefaults = {
  emergencyNumber: '911',
  template: 'northAmerica',
  paperSize: 'Letter',
};

const DEFAULTS_BY_REGION: Record<string, RegionDefaults> = {
  US: NORTH_AMERICA,
  PR: NORTH_AMERICA,
  CA: NORTH_AMERICA,
  GB: { ...FALLBACK, emergencyNumber: '999' },
  AU: { ...FALLBACK, emergencyNumber: '000' },
  NZ: { ...FALLBACK, emergencyNumber: '111' },
};

export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  return DEFAULTS_BY_REGION[regionCode ?? ''] ?? FALLBACK;
}
