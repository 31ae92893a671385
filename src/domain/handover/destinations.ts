import type { CountryCode } from '@/domain/emergency/emergencyNumbers';

/** The countries that are offered for a plan in each language. */
export const DESTINATIONS = {
  es: ['ES', 'MX', 'US', 'AR', 'CL', 'CO', 'CR', 'DO'],
  fr: ['FR', 'BE', 'CH', 'LU', 'CA'],
} as const satisfies Record<string, CountryCode[]>;
