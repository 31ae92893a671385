import type { ReactionDraft } from '@/domain/diary/reaction';
import type { StepListName } from '@/schemas/actionPlan';

/** `reactionDraft` is set when the diary form opened the screen. New doses reference its `id`. */
type EpisodeParams = { childId: string; reactionDraft?: ReactionDraft };

export type EmergencyRoutes = {
  EmergencyPlan: { childId: string };
  FullScreenPlan: EpisodeParams & { areStepsFirst?: boolean };
  AdrenalineTimer: EpisodeParams;
  EditPlan: { childId: string };
  EditDeviceInstructions: { childId: string; medicineId: string };
  EditPlanSteps: { childId: string; listName: StepListName };
  EditPlanDetails: { childId: string };
  EditEmergencyNumber: undefined;
  Contacts: { childId: string };
  EditContact: { childId: string; contactId?: string };
};
