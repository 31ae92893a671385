import { getDefaultSteps } from '@/domain/emergency/planSteps';
import type { StepKey } from '@/schemas/actionPlan';

/** Returns the international severe steps with `texts` as their wording. */
export function rewordSteps(texts: Partial<Record<StepKey, string>>) {
  return getDefaultSteps('international', 'severeSteps').map(({ key }) => ({
    key: key!,
    text: texts[key!] ?? null,
  }));
}
