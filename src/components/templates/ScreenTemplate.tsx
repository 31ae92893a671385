import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/atomic/AppIcon';
import { Column } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { DeletedOwnerContext, DeletedOwnerNotice, RestoreOwnerButton } from './DeletedOwner';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { ScreenSnackbar } from './ScreenSnackbar';

export interface ScreenTemplateProps extends ScreenHeaderProps {
  /** Full-width content above the padded content, such as a recipe's photo. */
  cover?: ReactNode;
  /** The pinned main action. It stays above the keyboard. */
  footer?: ReactNode;
  addButton?: { icon?: IconName; label: string; onPress: () => void };
  /** False when `children` scroll by themselves or fill the screen. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenTemplate({
  title,
  actions,
  cover,
  footer: mainAction,
  addButton,
  isScrollable = true,
  children,
}: ScreenTemplateProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const deletedOwner = use(DeletedOwnerContext);
  const footer = deletedOwner ? <RestoreOwnerButton {...deletedOwner} /> : mainAction;
  const [footerHeight, setFooterHeight] = useState(0);
  const footerOffset = footer ? footerHeight : 0;
  const keyboardOffset = { opened: insets.bottom };
  const footerColors = { backgroundColor: colors.background, borderColor: colors.outlineVariant };

  return (
    <ScreenFrame>
      <ScreenHeader title={title} actions={actions} />
      {isScrollable ? (
        <ScreenScrollView footerHeight={footerOffset}>
          {cover}
          <View style={[layout.screenContent, addButton && layout.addButtonPadding]}>
            {deletedOwner && <DeletedOwnerNotice {...deletedOwner} />}
            {children}
          </View>
        </ScreenScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={keyboardOffset}>
          <Column
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, footerColors]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
      <KeyboardStickyView
        offset={keyboardOffset}
        pointerEvents='box-none'
        style={[styles.overlay, { bottom: footerOffset }]}
      >
        <ScreenSnackbar />
        {addButton && (
          <FAB
            icon={addButton.icon ?? 'plus'}
            label={addButton.label}
            color={colors.onPrimary}
            labelMaxFontSizeMultiplier={1.5}
            onPress={() => addButton.onPress()}
            style={[styles.addButton, { backgroundColor: colors.primary }]}
          />
        )}
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  overlay: { left: 0, position: 'absolute', right: 0 },
  addButton: { alignSelf: 'flex-end', marginBottom: spacing.lg, marginRight: spacing.lg },
});
