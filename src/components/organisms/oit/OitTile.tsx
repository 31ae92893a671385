import type { ReactNode } from 'react';

export function OitTile(_props: { childId: string }): ReactNode {
  return null;
}
