import type { DoseLogFormValues } from '@/schemas/forms/doseLogForm';

export type DiaryRoutes = {
  Diary: { childId: string };
  Reaction: { childId: string; reactionId: string };
  EditReaction: {
    childId: string;
    reactionId?: string;
    /** Prefills the suspected food of a new entry. */
    food?: string;
    /** New doses are held in the route until the entry is saved. */
    doseDrafts?: DoseLogFormValues[];
  };
  DraftDose: {
    childId: string;
    occurredAt: string;
    doseDrafts: DoseLogFormValues[];
    /** `doseDrafts.length` adds a draft. */
    draftIndex: number;
  };
  ClinicReport: { childId: string };
};
