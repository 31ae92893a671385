import type { ReactNode } from 'react';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { Child } from '@/schemas/child';

interface ChildDialogProps {
  title: string;
  description?: string;
  profiles: ChildProfile[];
  onSelect: (child: Child) => void;
  onDismiss: () => void;
}

export function ChildDialog({ profiles, onSelect, ...dialogProps }: ChildDialogProps): ReactNode {
  return (
    <AppDialog {...dialogProps}>
      <ListGroup>
        {profiles.map(({ child }) => (
          <ListRow key={child.id} title={child.name} onPress={() => onSelect(child)} />
        ))}
      </ListGroup>
    </AppDialog>
  );
}
