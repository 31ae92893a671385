import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAllergenPicture } from '@/assets/pictures/pictureLookup';
import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { formatAllergen } from '@/presenters/formatters';
import type { Allergy } from '@/schemas/allergy';

interface AllergyChipsProps {
  allergies: Allergy[];
  /** Further chips for the same row. */
  children?: ReactNode;
}

export function AllergyChips({ allergies, children }: AllergyChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <WrapRow>
      {allergies.length === 0 && (
        <StatusChip tone='info' icon='information-outline' label={t('allergies.none')} />
      )}
      {allergies.map(allergy => {
        const name = formatAllergen(allergy);
        return (
          <StatusChip
            key={allergy.id + name}
            tone={allergy.confirmed ? 'danger' : 'plain'}
            picture={getAllergenPicture(allergy)}
            label={allergy.confirmed ? name : t('allergies.unconfirmedLabel', { name })}
          />
        );
      })}
      {children}
    </WrapRow>
  );
}
