import type { ReactNode } from 'react';

import { Caption, Heading } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({ title, description, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Heading>{title}</Heading>
      {description ? <Caption>{description}</Caption> : null}
      {children}
    </Column>
  );
}
