import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/molecules/SegmentedControl';

const MEDICINE_VIEWS = ['medicines', 'doseLog'] as const;

export type MedicineView = (typeof MEDICINE_VIEWS)[number];

interface MedicineViewSelectorProps {
  selectedView: MedicineView;
  onSelectView: (view: MedicineView) => void;
}

export function MedicineViewSelector({
  selectedView,
  onSelectView,
}: MedicineViewSelectorProps): ReactNode {
  const { t } = useTranslation();
  const labels = { medicines: t('medicines.title'), doseLog: t('medicines.doseLog.title') };

  return (
    <SegmentedControl
      label={t('medicines.viewSelector')}
      options={MEDICINE_VIEWS.map(view => ({ value: view, label: labels[view] }))}
      value={selectedView}
      onChange={onSelectView}
    />
  );
}
