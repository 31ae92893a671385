import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { useFamilySuspects } from '@/hooks/scanner/useFamilyCheck';

/** Shown when the results on a screen lack their notes of suspected foods. */
export function DiaryErrorNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <PartialResultNotice title={t('diary.suspects.loadFailed')} result={useFamilySuspects()} />
  );
}
