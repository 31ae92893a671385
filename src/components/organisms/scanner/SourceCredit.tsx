import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { Scan } from '@/schemas/scan';

interface SourceCreditProps {
  listing: NonNullable<Scan['listing']>;
  hasPicture: boolean;
}

/** Names and links the product database, as its licences require, and gives the entry's age. */
export function SourceCredit({ listing, hasPicture }: SourceCreditProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { formatRelativeDay } = useDateFormatter();
  const now = useNow();
  const { sourceUrl, editedAt } = listing;
  const openSourceAction = useAsyncAction('openProductSource', () => systemUi.openUrl(sourceUrl));

  return (
    <ListCard
      title={t('scanner.result.source', { host: new URL(sourceUrl).hostname })}
      description={
        editedAt
          ? t('scanner.result.edited', { day: formatRelativeDay(editedAt, now) })
          : t('scanner.result.undated')
      }
      leading={<IconBadge icon='web' tone='neutral' />}
      onPress={openSourceAction.run}
    >
      {hasPicture && <Caption>{t('scanner.result.pictureCredit')}</Caption>}
    </ListCard>
  );
}
