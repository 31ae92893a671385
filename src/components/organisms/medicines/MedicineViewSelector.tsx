import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { radius } from '@/styles/spacing';

const MEDICINE_VIEWS = ['medicines', 'doseLog'] as const;

export type MedicineView = (typeof MEDICINE_VIEWS)[number];

interface MedicineViewSelectorProps {
  selectedView: MedicineView;
  onSelectView: (view: MedicineView) => void;
}

/** Used in place of Paper's `SegmentedButtons`, whose segments are 40 dp high. */
export function MedicineViewSelector({
  selectedView,
  onSelectView,
}: MedicineViewSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const labels = { medicines: t('medicines.title'), doseLog: t('medicines.doseLog.title') };

  return (
    <View
      role='radiogroup'
      aria-label={t('medicines.viewSelector')}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {MEDICINE_VIEWS.map(view => (
        <ToneCard
          key={view}
          tone={view === selectedView ? 'primary' : 'plain'}
          padding='xs'
          role='radio'
          aria-checked={view === selectedView}
          onPress={() => onSelectView(view)}
          style={styles.segment}
        >
          <AppText variant='labelLarge' style={layout.centeredText}>
            {labels[view]}
          </AppText>
        </ToneCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.pill, borderWidth: 1, flexDirection: 'row', overflow: 'hidden' },
  segment: { borderRadius: 0, borderWidth: 0, flex: 1, justifyContent: 'center' },
});
