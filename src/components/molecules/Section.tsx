import type { ComponentProps, ReactNode } from 'react';

import { Caption, Heading } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';

interface SectionProps extends Pick<ComponentProps<typeof Column>, 'ref'> {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({ ref, title, description, children }: SectionProps): ReactNode {
  return (
    <Column ref={ref}>
      <Heading>{title}</Heading>
      {description ? <Caption>{description}</Caption> : null}
      {children}
    </Column>
  );
}
