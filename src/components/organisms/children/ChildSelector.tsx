import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { Row } from '@/components/atomic/Layout';
import { useChildProfiles } from '@/hooks/useFamily';
import { spacing } from '@/styles/spacing';

/** A wider chip would hide the next one in Home's header on a 320 dp screen. */
const MAX_CHIP_WIDTH = 124;

interface ChildSelectorProps {
  selectedChildId: string | undefined;
  onSelectChild: (childId: string) => void;
  /** Adds an "Everyone" chip, which is selected while `selectedChildId` is undefined. */
  onSelectEveryone?: () => void;
  everyoneLabel?: string;
}

/** One scrolling row with a chip for each child. It keeps the selected chip in view. */
export function ChildSelector({
  selectedChildId,
  onSelectChild,
  onSelectEveryone,
  everyoneLabel,
}: ChildSelectorProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useChildProfiles();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const maxWidth = MAX_CHIP_WIDTH * Math.min(fontScale, 1.5);

  function scrollToSelectedChip(childId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (childId === selectedChildId) {
      const x = Math.max(0, nativeEvent.layout.x - spacing.xxl);
      scrollViewRef.current?.scrollTo({ x, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scrollView}
    >
      <Row role='radiogroup' aria-label={t('children.filter')}>
        {onSelectEveryone && (
          <ChoiceChip
            role='radio'
            label={everyoneLabel ?? t('children.everyone')}
            isSelected={selectedChildId === undefined}
            onPress={onSelectEveryone}
          />
        )}
        {profiles.map(({ child }) => (
          <View
            key={child.id}
            onLayout={event => scrollToSelectedChip(child.id, event)}
            style={{ maxWidth }}
          >
            <ChoiceChip
              role='radio'
              label={child.name}
              numberOfLines={1}
              isSelected={child.id === selectedChildId}
              onPress={() => onSelectChild(child.id)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
