import type { ReactNode } from 'react';

export function TrialsTile(_props: { childId: string }): ReactNode {
  return null;
}
