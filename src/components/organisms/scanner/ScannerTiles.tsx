import type { ReactNode } from 'react';

export function ScanTile(_props: { childId: string }): ReactNode {
  return null;
}

export function ScanHistoryTile(_props: { childId: string }): ReactNode {
  return null;
}
