import type { ReactNode } from 'react';

export function MedicineBanners(): ReactNode {
  return null;
}
