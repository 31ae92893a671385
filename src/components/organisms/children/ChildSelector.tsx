import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { Row } from '@/components/atomic/Layout';
import { useChildProfiles } from '@/hooks/useFamily';
import { spacing } from '@/styles/spacing';

interface ChildSelectorProps {
  selectedChildId: string | undefined;
  onSelectChild: (childId: string) => void;
  /** Adds an "Everyone" chip, which is selected while `selectedChildId` is undefined. */
  onSelectEveryone?: () => void;
  /** Further controls at the end of the row. */
  children?: ReactNode;
}

/** One scrolling row with a chip for each child. */
export function ChildSelector({
  selectedChildId,
  onSelectChild,
  onSelectEveryone,
  children,
}: ChildSelectorProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useChildProfiles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    >
      <Row role='radiogroup' aria-label={t('children.filter')}>
        {onSelectEveryone && (
          <ChoiceChip
            role='radio'
            label={t('children.everyone')}
            isSelected={selectedChildId === undefined}
            onPress={onSelectEveryone}
          />
        )}
        {profiles.map(({ child }) => (
          <ChoiceChip
            key={child.id}
            role='radio'
            label={child.name}
            isSelected={child.id === selectedChildId}
            onPress={() => onSelectChild(child.id)}
          />
        ))}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xs },
});
