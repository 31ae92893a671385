import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { ChildAvatar } from '@/components/organisms/children/ChildAvatar';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { checkScan, type ScanReading } from '@/domain/scanner/checkScan';
import { useChildProfiles } from '@/hooks/useFamily';

import { FindingChips } from './FindingChips';

interface SiblingSectionProps {
  reading: ScanReading;
  childId: string;
}

export function SiblingSection({ reading, childId }: SiblingSectionProps): ReactNode {
  const { t } = useTranslation();
  const siblings = useChildProfiles().filter(profile => profile.child.id !== childId);
  if (siblings.length === 0) {
    return null;
  }

  return (
    <Section title={t('scanner.result.family')}>
      <ListGroup>
        {siblings.map(profile => (
          <ListRow
            key={profile.child.id}
            title={profile.child.name}
            leading={<ChildAvatar child={profile.child} />}
          >
            <FindingChips result={checkScan(reading, profile)} />
          </ListRow>
        ))}
      </ListGroup>
      <IncompleteAllergiesNotice profiles={siblings} />
    </Section>
  );
}
