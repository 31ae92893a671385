import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ListCard } from '@/components/molecules/ListRow';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { getAvailableDevices } from '@/domain/medicines/deviceStock';
import type { PlanSource } from '@/presenters/emergencyText';
import { joinDetails } from '@/presenters/formatters';
import type { StepText } from '@/presenters/planStepText';
import type { Medicine } from '@/schemas/medicine';
import { MIN_TOUCH_TARGET, radius } from '@/styles/spacing';

import { ParentCallButtons } from './ParentCallButtons';
import { PhoneCall } from './PhoneCall';

function InstructionLinks({ medicines }: { medicines: Medicine[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('emergency.instructions.title');

  return getAvailableDevices(medicines).flatMap(({ childId, name, location, photoNames }) =>
    photoNames.map(photoName => (
      <ListCard
        key={photoName}
        title={t('emergency.instructions.show')}
        description={joinDetails(name, location)}
        leading={<RecordPhoto photoName={photoName} label={label} style={styles.thumbnail} />}
        onPress={() => navigation.navigate('Photo', { childId, photoName, label })}
      />
    ))
  );
}

/** The buttons that carry out `step`. It renders nothing for a step that has none. */
export function StepActions({ step, source }: { step: StepText; source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const { emergencyNumber: number, medicines = [], contacts } = source;

  return (
    <>
      {step.key === 'adrenaline' && <InstructionLinks medicines={medicines} />}
      {step.callee === 'parents' && <ParentCallButtons contacts={contacts} />}
      {step.callee === 'emergency' && (
        <PhoneCall phone={number}>
          {startCall => (
            <ActionButton
              variant='emergencyTonal'
              icon='phone'
              label={t('emergency.call.now', { number })}
              onPress={startCall}
            />
          )}
        </PhoneCall>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.small, height: MIN_TOUCH_TARGET, width: MIN_TOUCH_TARGET },
});
