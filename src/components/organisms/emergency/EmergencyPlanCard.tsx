import type { ReactNode } from 'react';

export function EmergencyPlanCard(): ReactNode {
  return null;
}
