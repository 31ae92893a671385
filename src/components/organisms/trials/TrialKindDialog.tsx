import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { foodTrialSchema, type FoodTrial } from '@/schemas/foodTrial';

interface TrialKindDialogProps {
  onSelect: (kind: FoodTrial['kind']) => void;
  onDismiss: () => void;
}

export function TrialKindDialog({ onSelect, onDismiss }: TrialKindDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog title={t('trials.add')} onDismiss={onDismiss}>
      <ListGroup>
        {foodTrialSchema.shape.kind.options.map(kind => (
          <ListRow
            key={kind}
            title={t(`trials.kinds.${kind}.label`)}
            description={t(`trials.kinds.${kind}.description`)}
            leading={<IconBadge icon={kind === 'ladder' ? 'stairs' : 'silverware-spoon'} />}
            onPress={() => onSelect(kind)}
          />
        ))}
      </ListGroup>
    </AppDialog>
  );
}
