import type { ReactNode } from 'react';

export function MedicinesTile(_props: { childId: string }): ReactNode {
  return null;
}
