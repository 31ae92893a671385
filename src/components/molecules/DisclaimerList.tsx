import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';

import { ListGroup, ListRow } from './ListRow';

const DISCLAIMER_ITEMS = [
  { key: 'guidance', icon: 'book-open-outline', tone: 'primary' },
  { key: 'doctor', icon: 'stethoscope', tone: 'primary' },
  { key: 'emergency', icon: 'phone', tone: 'danger' },
] as const;

export function DisclaimerList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {DISCLAIMER_ITEMS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          title={t(`disclaimer.${key}.title`)}
          description={t(`disclaimer.${key}.description`)}
          leading={<IconBadge icon={icon} tone={tone} />}
        />
      ))}
    </ListGroup>
  );
}
