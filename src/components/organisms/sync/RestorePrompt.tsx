import type { ReactNode } from 'react';

export function RestorePrompt(): ReactNode {
  return null;
}
