import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Column } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { ChildProfile } from '@/domain/children/childProfile';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatToleratedNote } from '@/presenters/allergyText';
import type { Allergen } from '@/schemas/allergenKeys';

interface ToleratedFormChipsProps extends Pick<ViewProps, 'style'> {
  profiles: ChildProfile[];
  warnings: { childId: string; allergen: Allergen }[];
}

/** The compact form of `ToleratedFormsNotice`, for the warnings on one recipe line. */
export function ToleratedFormChips({
  profiles,
  warnings,
  style,
}: ToleratedFormChipsProps): ReactNode {
  const dates = useDateFormatter();
  const notes = profiles.flatMap(profile => {
    const allergens = warnings
      .filter(({ childId }) => childId === profile.child.id)
      .map(({ allergen }) => allergen);
    return formatToleratedNote(profile, allergens, dates) ?? [];
  });

  return (
    notes.length > 0 && (
      <Column gap='xs' style={style}>
        {notes.map(note => (
          <StatusChip key={note} tone='info' icon='stethoscope' label={note} />
        ))}
      </Column>
    )
  );
}
