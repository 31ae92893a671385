import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { useChildProfiles } from '@/hooks/useFamily';
import { layout } from '@/styles/layout';

/** Below this width, at a font scale of 1, the child selector takes a row of its own. */
const MIN_SELECTOR_WIDTH = 200;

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
  const { fontScale } = useWindowDimensions();
  const hasSiblings = useChildProfiles().length > 1;
  return (
    <WrapRow>
      {hasSiblings && (
        <View style={[layout.fill, { minWidth: MIN_SELECTOR_WIDTH * Math.min(fontScale, 1.4) }]}>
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
