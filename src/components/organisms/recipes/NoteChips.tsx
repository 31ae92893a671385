import type { ReactNode } from 'react';

import { StatusChip } from '@/components/atomic/StatusChip';
import type { LineNote } from '@/presenters/recipesLineText';

export function NoteChips({ notes }: { notes: LineNote[] }): ReactNode {
  return notes.map(({ tone, label }, index) => (
    <StatusChip
      key={index}
      tone={tone}
      icon={tone === 'info' ? 'information-outline' : 'alert-outline'}
      label={label}
    />
  ));
}
