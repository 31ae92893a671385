import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useAppTheme } from '@/hooks/useAppTheme';
import { ScrollToViewContext, type ViewInstance } from '@/hooks/useScrollOnFocus';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

interface ScreenScrollViewProps {
  /** The height of the footer, which covers the content above an open keyboard. */
  footerHeight: number;
  children: ReactNode;
}

/** Keeps the focused input above the keyboard, and provides `ScrollToViewContext`. */
export function ScreenScrollView({ footerHeight, children }: ScreenScrollViewProps): ReactNode {
  const { animation } = useAppTheme();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  async function scrollToView(view: ViewInstance): Promise<void> {
    // The scroll view sets its own offset until the keyboard has closed.
    await KeyboardController.dismiss();
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - spacing.sm),
          animated: animation.scale > 0,
        })
      );
    }
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      style={layout.fill}
      contentContainerStyle={layout.grow}
    >
      <View ref={contentRef} style={layout.grow}>
        <ScrollToViewContext value={view => void scrollToView(view)}>
          {children}
        </ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
