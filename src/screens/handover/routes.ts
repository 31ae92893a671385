import type { ChefCardLanguage } from '@/schemas/languages';

export type HandoverRoutes = {
  OutAndAbout: { childId: string };
  CarerSheet: { childId: string };
  PartyMessage: { childId: string };
  ChefCard: { childId: string };
  FullScreenChefCard: { childId: string; language: ChefCardLanguage };
  TranslatedPlan: { childId: string };
};
