import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { formatSourceHosts } from '@/presenters/scannerText';
import type { LabelFields } from '@/schemas/scan';
import { layout } from '@/styles/layout';

/** Credits the product database for the labels and pictures of a list's `records`. */
export function ListCredit({ records }: { records: LabelFields[] }): ReactNode {
  const { t } = useTranslation();
  const hosts = formatSourceHosts(records);
  return (
    hosts !== '' && (
      <Caption style={layout.centeredText}>{t('scanner.listCredit', { hosts })}</Caption>
    )
  );
}
