const SLICE_DURATION_MS = 2;

/** Advances `steps` for about `SLICE_DURATION_MS`, and returns true when more of them remain. */
export function runTimeSlice(steps: Iterator<void>): boolean {
  const endTime = performance.now() + SLICE_DURATION_MS;
  while (!steps.next().done) {
    if (performance.now() >= endTime) {
      return true;
    }
  }
  return false;
}
