import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAllergenPicture } from '@/assets/pictures/pictureLookup';
import { ActionButton } from '@/components/atomic/ActionButton';
import { Picture } from '@/components/atomic/Picture';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { formatAllergen, formatSeverity } from '@/presenters/formatters';
import type { AllergyFields } from '@/schemas/forms/allergyForm';

interface AllergyListProps {
  allergies: AllergyFields[];
  onAdd: () => void;
  onEdit: (index: number) => void;
}

export function AllergyList({ allergies, onAdd, onEdit }: AllergyListProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = allergies.length === 0;

  return (
    <Section
      title={t('allergies.title')}
      description={isEmpty ? t('allergies.noneHint') : undefined}
    >
      {!isEmpty && (
        <ListGroup>
          {allergies.map((allergy, index) => (
            <ListRow
              key={index}
              title={formatAllergen(allergy)}
              description={
                allergy.confirmed
                  ? formatSeverity(allergy)
                  : t('allergies.unconfirmedLabel', { name: formatSeverity(allergy) })
              }
              leading={<Picture name={getAllergenPicture(allergy)} backdrop='sand' />}
              onPress={() => onEdit(index)}
            />
          ))}
        </ListGroup>
      )}
      <ActionButton variant='tonal' icon='plus' label={t('allergies.add')} onPress={onAdd} />
    </Section>
  );
}
