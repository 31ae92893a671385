import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { AppText, Heading } from '@/components/atomic/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

interface AppDialogProps {
  title: string;
  description?: string;
  /** Rendered in a portal, so it cannot use the navigation or family contexts. */
  children?: ReactNode;
  dismissLabel?: string;
  onDismiss: () => void;
  action?: { label: string; onPress: () => void; isDestructive?: boolean };
}

/** A modal dialog that is visible while it is mounted. */
export function AppDialog({
  title,
  description,
  children,
  dismissLabel,
  onDismiss,
  action,
}: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Heading variant='headlineSmall' style={styles.title}>
          {title}
        </Heading>
        <ScrollView contentContainerStyle={styles.content}>
          {description ? <AppText isSecondary>{description}</AppText> : null}
          {children}
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Button contentStyle={styles.button} onPress={() => onDismiss()}>
            {dismissLabel ?? t('common.cancel')}
          </Button>
          {action && (
            <Button
              contentStyle={styles.button}
              textColor={action.isDestructive ? colors.error : colors.primary}
              onPress={() => action.onPress()}
            >
              {action.label}
            </Button>
          )}
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', maxHeight: '90%', maxWidth: 440, width: '88%' },
  title: { marginBottom: spacing.lg, marginHorizontal: spacing.xl },
  content: { gap: spacing.md, paddingBottom: spacing.lg, paddingHorizontal: spacing.xl },
  actions: { flexWrap: 'wrap', paddingBottom: spacing.lg },
  button: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
});
