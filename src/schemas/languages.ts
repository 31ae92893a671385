export const CHEF_CARD_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl'] as const;

export const PLAN_LANGUAGES = ['en', 'es', 'fr'] as const;

export type ChefCardLanguage = (typeof CHEF_CARD_LANGUAGES)[number];

export type PlanLanguage = (typeof PLAN_LANGUAGES)[number];

export type EnglishVariant = 'en-GB' | 'en-US';
