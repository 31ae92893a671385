import type { FoodTrial } from '@/schemas/foodTrial';

type TrialParams = { childId: string; trialId: string };

export type TrialRoutes = {
  FoodTrials: { childId: string };
  AllergenHistory: { childId: string };
  EditFoodTrial: { childId: string; kind: FoodTrial['kind']; trialId?: string };
  Introduction: TrialParams;
  EditTrialEntry: TrialParams & { entryId?: string };
  Ladder: TrialParams;
  EditLadderStep: TrialParams & { stepId?: string };
  PauseLadderStep: TrialParams & { stepId: string };
};
