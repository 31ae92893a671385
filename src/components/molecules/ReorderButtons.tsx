import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { DoubleTapExemption } from '@/components/atomic/DoubleTapGuard';
import { IconAction } from '@/components/atomic/IconAction';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface ReorderButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => Promise<void> | void;
}

export function ReorderButtons({ name, index, itemCount, onMove }: ReorderButtonsProps): ReactNode {
  const { t } = useTranslation();
  const moveAction = useAsyncAction('moveListItem', async (targetIndex: number) => {
    await onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('common.reorder.moved', { number: targetIndex + 1 })
    );
  });

  return (
    <DoubleTapExemption kind='repeatable'>
      <IconAction
        icon='arrow-up'
        label={t('common.reorder.up', { name })}
        isDisabled={index === 0}
        onPress={() => moveAction.run(index - 1)}
      />
      <IconAction
        icon='arrow-down'
        label={t('common.reorder.down', { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => moveAction.run(index + 1)}
      />
    </DoubleTapExemption>
  );
}
