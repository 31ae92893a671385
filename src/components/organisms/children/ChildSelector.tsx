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
import { fonts } from '@/styles/fonts';
import { spacing } from '@/styles/spacing';
import { getMaxWordWidth } from '@/styles/wordWidth';

/** A wider chip would hide the next one in Home's header on a 320 dp screen. */
const MAX_CHIP_WIDTH = 124;
const MAX_CHIP_SCALE = 1.5;

/** A selected chip's padding, border and check mark. */
const CHIP_DECORATION_WIDTH = 56;

/** Reserves the width of the first word of `name` and an ellipsis, even beyond `MAX_CHIP_WIDTH`. */
function getMaxChipWidth(name: string, fontScale: number): number {
  const { fontFamily, fontSize } = fonts.labelLarge;
  const [firstWord] = name.split(/[\s-]/);
  const wordWidth = getMaxWordWidth(`${firstWord}...`, fontFamily) * fontSize * fontScale;
  return Math.max(
    MAX_CHIP_WIDTH * Math.min(fontScale, MAX_CHIP_SCALE),
    wordWidth + CHIP_DECORATION_WIDTH
  );
}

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
            style={{ maxWidth: getMaxChipWidth(child.name, fontScale) }}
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
