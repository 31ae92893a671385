import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { Section } from '@/components/molecules/Section';
import { getMemberAllergens, includesAllergen } from '@/domain/children/allergenSelection';
import { formatAllergen } from '@/presenters/formatters';
import type { Allergen } from '@/schemas/allergenKeys';

export const ALLERGEN_GROUP_KEYS = ['treeNuts', 'fish', 'crustaceans', 'molluscs'] as const;

const INITIAL_CHIP_COUNT = 5;

interface MemberChipsProps {
  groupKey: (typeof ALLERGEN_GROUP_KEYS)[number];
  selection: Allergen[];
  isMultiple: boolean;
  /** No `members` means the whole group. */
  onChange: (members: Allergen[]) => void;
}

export function MemberChips({
  groupKey,
  selection,
  isMultiple,
  onChange,
}: MemberChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`allergies.members.${groupKey}`);
  const role = isMultiple ? 'checkbox' : 'radio';
  const members = getMemberAllergens(groupKey);
  const selectedMembers = members.filter(member => includesAllergen(selection, member));
  const visibleMembers = members.filter(
    (member, index) => isExpanded || index < INITIAL_CHIP_COUNT || selectedMembers.includes(member)
  );

  function toggleMember(member: Allergen): void {
    if (!isMultiple) {
      onChange([member]);
    } else if (selectedMembers.includes(member)) {
      onChange(selectedMembers.filter(other => other !== member));
    } else {
      onChange([...selectedMembers, member]);
    }
  }

  return (
    <Section title={title}>
      <WrapRow role='group' aria-label={title}>
        <ChoiceChip
          role={role}
          label={t('allergies.members.all')}
          isSelected={selectedMembers.length === 0}
          onPress={() => onChange([])}
        />
        {visibleMembers.map(member => (
          <ChoiceChip
            key={member.customName}
            role={role}
            label={formatAllergen(member)}
            isSelected={selectedMembers.includes(member)}
            onPress={() => toggleMember(member)}
          />
        ))}
        {visibleMembers.length < members.length && (
          <ChoiceChip
            role='button'
            label={t('allergies.members.more')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </WrapRow>
    </Section>
  );
}
