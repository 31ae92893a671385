import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PictureName } from '@/assets/pictures';
import { getAllergenPicture } from '@/assets/pictures/pictureLookup';
import { Caption, Heading } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Row } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import type { FamilyRecord, RecordType } from '@/schemas/records';
import { layout } from '@/styles/layout';

const PICTURE_SIZE = 44;

const TYPE_PICTURES: Partial<Record<RecordType, PictureName>> = {
  actionPlan: 'clinic',
  appointment: 'clinic',
  clinicQuestion: 'clinic',
  testResult: 'clinic',
  medicine: 'medicines',
  doseLog: 'medicines',
  reaction: 'diary',
  recipe: 'recipes',
  familySubstitute: 'swap',
  scan: 'scans',
  product: 'products',
  productLabel: 'products',
  foodTrial: 'trials',
  trialEntry: 'trials',
  ladderStep: 'trials',
  oitPlan: 'oit',
  oitDose: 'oit',
};

function RecordPicture({ record }: { record: FamilyRecord | null }): ReactNode {
  const name =
    record?.recordType === 'allergy'
      ? getAllergenPicture(record)
      : record && TYPE_PICTURES[record.recordType];
  const isPerson = record?.recordType === 'child' || record?.recordType === 'contact';
  return name ? (
    <Picture name={name} size={PICTURE_SIZE} backdrop='sand' />
  ) : (
    <IconBadge icon={isPerson ? 'account-outline' : 'file-document-outline'} size={PICTURE_SIZE} />
  );
}

interface RecordHeaderProps {
  record: FamilyRecord | null;
  title: string;
  subtitle: string;
}

/** Identifies a record in a list that holds records of any type. */
export function RecordHeader({ record, title, subtitle }: RecordHeaderProps): ReactNode {
  return (
    <Row gap='md'>
      <RecordPicture record={record} />
      <View style={layout.fill}>
        <Heading>{title}</Heading>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
    </Row>
  );
}
