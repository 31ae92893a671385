import type { ReactNode } from 'react';

export function SyncSettingsSection(): ReactNode {
  return null;
}
