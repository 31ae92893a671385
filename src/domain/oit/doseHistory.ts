import type { OitDose } from '@/schemas/oit';

import { isDoseTaken } from './prescriptions';

interface DoseHistory {
  takenDoses: OitDose[];
  reactionDoses: OitDose[];
  skippedCount: number;
}

/** A skipped dose is no evidence of tolerance, although its `reaction` is null. */
export function isDoseTakenWithoutReaction(dose: OitDose): boolean {
  return isDoseTaken(dose) && dose.reaction === null;
}

/** Each list keeps the order of `doses`. */
export function summarizeDoseHistory(doses: OitDose[]): DoseHistory {
  const takenDoses = doses.filter(isDoseTaken);
  return {
    takenDoses,
    reactionDoses: doses.filter(dose => dose.reaction !== null),
    skippedCount: doses.length - takenDoses.length,
  };
}
