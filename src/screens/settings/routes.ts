import type { CommonAllergenKey } from '@/schemas/allergenKeys';

export type SettingsRoutes = {
  Settings: undefined;
  CommonAllergens: undefined;
  AllergenReference: { allergenKey: CommonAllergenKey };
};
