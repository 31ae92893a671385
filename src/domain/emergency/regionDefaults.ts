import type { PlanTemplate } from '@/schemas/actionPlan';

export type PaperSize = 'A4' | 'Letter';

interface RegionDefaults {
  emergencyNumber: string;
  template: PlanTemplate;
  paperSize: PaperSize;
}

const FALLBACK_DEFAULTS: RegionDefaults = {
  emergencyNumber: '112',
  template: 'international',
  paperSize: 'A4',
};

const NORTH_AMERICA_DEFAULTS: RegionDefaults = {
  emergencyNumber: '911',
  template: 'northAmerica',
  paperSize: 'Letter',
};

const DEFAULTS_BY_REGION: Record<string, RegionDefaults> = {
  US: NORTH_AMERICA_DEFAULTS,
  PR: NORTH_AMERICA_DEFAULTS,
  CA: NORTH_AMERICA_DEFAULTS,
  GB: { ...FALLBACK_DEFAULTS, emergencyNumber: '999' },
  AU: { ...FALLBACK_DEFAULTS, emergencyNumber: '000' },
  NZ: { ...FALLBACK_DEFAULTS, emergencyNumber: '111' },
};

export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  return DEFAULTS_BY_REGION[regionCode ?? ''] ?? FALLBACK_DEFAULTS;
}
