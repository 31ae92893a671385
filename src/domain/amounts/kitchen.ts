/** The conventions for food names and measures that a cook follows. */
export type Kitchen = 'uk' | 'us' | 'australia';

const KITCHEN_BY_REGION: Record<string, Kitchen> = { US: 'us', CA: 'us', AU: 'australia' };

export function getKitchen(regionCode: string | null): Kitchen {
  return KITCHEN_BY_REGION[regionCode ?? ''] ?? 'uk';
}
