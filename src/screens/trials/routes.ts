import type { FoodTrial } from '@/schemas/foodTrial';

type TrialParams = { childId: string; trialId: string };

export type TrialRoutes = {
  FoodTrials: { childId: string };
  AllergenHistory: { childId: string };
  FirstTaste: { childId: string; food?: string };
  EditFoodTrial: { childId: string; kind: FoodTrial['kind']; trialId?: string };
  Introduction: TrialParams;
  /** `stepId` is the ladder step of a new entry. */
  EditTrialEntry: TrialParams & { entryId?: string; stepId?: string };
  Ladder: TrialParams;
  EditLadderStep: TrialParams & { stepId?: string };
  PauseLadderStep: TrialParams & { stepId: string };
};
