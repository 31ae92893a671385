import type { ReactNode } from 'react';

export function DiaryTile(_props: { childId: string }): ReactNode {
  return null;
}
