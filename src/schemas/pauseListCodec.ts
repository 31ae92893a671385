import type { StepPause } from './foodTrial';
import type { EntryCodec } from './recordDefinition';

/** The repetition tells apart the pauses that have the same `pausedAt`. */
function getPauseKey({ pausedAt }: StepPause, previousPauses: StepPause[]): string {
  return `${pausedAt}:${previousPauses.filter(pause => pause.pausedAt === pausedAt).length}`;
}

/** Makes each pause of a ladder step one merge unit, so that no pause hides another's reaction. */
export const pauseListCodec: EntryCodec = {
  toEntries: value => {
    const pauses = (Array.isArray(value) ? value : []) as StepPause[];
    return Object.fromEntries(
      pauses.map((pause, index) => [getPauseKey(pause, pauses.slice(0, index)), pause])
    );
  },
  fromEntries: entries =>
    Object.keys(entries)
      .sort()
      .map(key => entries[key]),
};
