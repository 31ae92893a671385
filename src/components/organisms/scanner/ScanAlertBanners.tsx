import type { ReactNode } from 'react';

export function ScanAlertBanners(): ReactNode {
  return null;
}
