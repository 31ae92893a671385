import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { useChildProfiles } from '@/hooks/useFamily';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { layout } from '@/styles/layout';

/** The width that the row needs for its "All" and "None listed" chips, and for each child's. */
const BASE_WIDTH = 220;
const CHILD_CHIP_WIDTH = 70;

interface ProductFiltersProps {
  /** Undefined for every child. */
  childId: string | undefined;
  isNoMatchOnly: boolean;
  onChildChange: (childId: string | null) => void;
  onNoMatchOnlyChange: (isNoMatchOnly: boolean) => void;
}

export function ProductFilters({
  childId,
  isNoMatchOnly,
  onChildChange,
  onNoMatchOnlyChange,
}: ProductFiltersProps): ReactNode {
  const { t } = useTranslation();
  const childCount = useChildProfiles().length;
  const isNarrow = useIsNarrowWindow(BASE_WIDTH + childCount * CHILD_CHIP_WIDTH);
  return (
    <WrapRow>
      {childCount > 1 && (
        <View style={isNarrow ? styles.fullRow : layout.fill}>
          <ChildSelector
            selectedChildId={childId}
            onSelectChild={onChildChange}
            everyoneLabel={t('products.allChildren')}
            onSelectEveryone={() => onChildChange(null)}
          />
        </View>
      )}
      <ChoiceChip
        role='checkbox'
        label={t('products.noMatchFilter')}
        isSelected={isNoMatchOnly}
        onPress={() => onNoMatchOnlyChange(!isNoMatchOnly)}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  fullRow: { width: '100%' },
});
