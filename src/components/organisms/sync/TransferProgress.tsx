import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { radius, spacing } from '@/styles/spacing';

export function TransferProgress({
  label,
  percent,
}: {
  label: string;
  percent: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Row gap='md'>
      <View style={styles.track}>
        <ProgressBar
          animatedValue={percent / 100}
          aria-label={label}
          style={[styles.bar, { backgroundColor: colors.surface }]}
        />
      </View>
      <Caption>{t('sync.percent', { percent })}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: spacing.sm },
  bar: { borderRadius: radius.pill, height: spacing.sm },
});
