/** The number that reaches an ambulance from a mobile phone, by ISO 3166-1 code. */
export const EMERGENCY_NUMBERS = {
  AE: '998',
  AR: '911',
  AT: '112',
  AU: '000',
  BE: '112',
  BG: '112',
  BR: '192',
  CA: '911',
  CH: '144',
  CL: '131',
  CN: '120',
  CO: '123',
  CR: '911',
  CY: '112',
  CZ: '112',
  DE: '112',
  DK: '112',
  DO: '911',
  EC: '911',
  EE: '112',
  EG: '123',
  ES: '112',
  FI: '112',
  FR: '112',
  GB: '999',
  GR: '112',
  HK: '999',
  HR: '112',
  HU: '112',
  IE: '112',
  IL: '101',
  IN: '112',
  IS: '112',
  IT: '112',
  JP: '119',
  KR: '119',
  LT: '112',
  LU: '112',
  LV: '112',
  MT: '112',
  MX: '911',
  MY: '999',
  NL: '112',
  NO: '113',
  NZ: '111',
  PH: '911',
  PL: '112',
  PR: '911',
  PT: '112',
  QA: '999',
  RO: '112',
  SA: '997',
  SE: '112',
  SG: '995',
  SI: '112',
  SK: '112',
  TH: '1669',
  TR: '112',
  TW: '119',
  UA: '103',
  US: '911',
  UY: '911',
  VN: '115',
  ZA: '112',
};

export type CountryCode = keyof typeof EMERGENCY_NUMBERS;

/** Other ambulance numbers of France, Italy, India and South Africa. */
const ALTERNATIVE_NUMBERS = ['15', '118', '108', '10177'];

export function isKnownCountry(regionCode: string | null): regionCode is CountryCode {
  return regionCode !== null && Object.hasOwn(EMERGENCY_NUMBERS, regionCode);
}

export function isEmergencyNumber(digits: string): boolean {
  return [...Object.values(EMERGENCY_NUMBERS), ...ALTERNATIVE_NUMBERS].includes(digits);
}
