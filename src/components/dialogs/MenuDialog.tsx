import type { ReactNode } from 'react';

import type { IconName } from '@/components/atomic/AppIcon';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';

import { AppDialog } from './AppDialog';

interface MenuDialogProps {
  title: string;
  items: { icon: IconName; label: string; onPress: () => void }[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export function MenuDialog({ title, items, onClose }: MenuDialogProps): ReactNode {
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <ListGroup>
        {items.map(({ icon, label, onPress }) => (
          <ListRow
            key={label}
            title={label}
            leading={<IconBadge icon={icon} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </AppDialog>
  );
}
