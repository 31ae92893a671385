import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@/components/atomic/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useShowSnackbar, useSnackbarMessage } from '@/hooks/useSnackbar';
import { MIN_TOUCH_TARGET, radius } from '@/styles/spacing';

/** Shows the current message on the focused screen, above its pinned actions. */
export function ScreenSnackbar(): ReactNode {
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const message = useSnackbarMessage();
  const showSnackbar = useShowSnackbar();
  if (!message || !isFocused) {
    return null;
  }

  return (
    <Snackbar
      visible
      // SnackbarProvider owns the timeout, so that it continues across navigation.
      duration={Number.POSITIVE_INFINITY}
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => showSnackbar(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <AppText variant='bodyMedium' style={{ color: colors.inverseOnSurface }}>
        {message.text}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, position: 'relative' },
  snackbar: { borderRadius: radius.field },
  action: { minHeight: MIN_TOUCH_TARGET },
});
