import type { Library } from '@/assets/licenses';
import type { CommonAllergenKey } from '@/schemas/allergenKeys';

export type SettingsRoutes = {
  Settings: undefined;
  CommonAllergens: undefined;
  AllergenReference: { allergenKey: CommonAllergenKey };
  PrivacyPolicy: undefined;
  Credits: undefined;
  Licenses: undefined;
  License: { library: Library };
};
