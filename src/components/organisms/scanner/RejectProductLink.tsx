import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/atomic/AppText';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

import { MAX_HEADER_FONT_SCALE } from './ProductHeader';

/** Shows a confirmation dialog before it calls `onReject`, which removes the result's warnings. */
export function RejectProductLink({ onReject }: { onReject: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRejection(): void {
    setIsConfirming(false);
    onReject();
  }

  return (
    <>
      <TouchableRipple role='button' onPress={() => setIsConfirming(true)} style={styles.link}>
        <AppText
          variant='labelLarge'
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={{ color: colors.primary }}
        >
          {t('scanner.identity.reject')}
        </AppText>
      </TouchableRipple>
      {isConfirming && (
        <AppDialog
          title={t('scanner.identity.dialog.title')}
          description={t('scanner.identity.dialog.description')}
          action={{ label: t('scanner.identity.dialog.action'), onPress: confirmRejection }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
});
