import type { ReactNode } from 'react';

export function EmergencyNumberRow(): ReactNode {
  return null;
}
