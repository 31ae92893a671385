import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseLogList } from '@/components/organisms/medicines/DoseLogList';
import { MedicineList } from '@/components/organisms/medicines/MedicineList';
import {
  MedicineViewSelector,
  type MedicineView,
} from '@/components/organisms/medicines/MedicineViewSelector';
import { useChildProfile } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';

export function MedicinesScreen({ route }: ScreenProps<'Medicines'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { child } = useChildProfile(childId);
  const [view, setView] = useState<MedicineView>('medicines');
  const List = view === 'medicines' ? MedicineList : DoseLogList;

  return (
    <List
      childId={childId}
      title={t('medicines.childTitle', { name: child.name })}
      toolbar={<MedicineViewSelector selectedView={view} onSelectView={setView} />}
    />
  );
}
