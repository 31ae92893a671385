import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { DoubleTapExemption } from '@/components/atomic/DoubleTapGuard';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { parsePhoneNumber } from '@/domain/emergency/phoneNumber';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

/** Confirms the copy inside the dialog, because the failure screen has no snackbar. */
function NumberDialog({ phone, onClose }: { phone: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const copyAction = useAsyncAction('copyPhoneNumber', async () => {
    await clipboard.writeText(phone);
    setIsCopied(true);
  });

  return (
    <AppDialog
      title={t('emergency.call.failedTitle')}
      description={t('emergency.call.failedDescription')}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
      action={{ label: t('emergency.call.copy'), onPress: copyAction.run }}
    >
      <AppText selectable allowFontScaling={false} variant='displaySmall'>
        {phone}
      </AppText>
      {isCopied && <Caption role='alert'>{t('emergency.call.copied')}</Caption>}
    </AppDialog>
  );
}

interface PhoneCallProps {
  phone: string;
  children: (startCall: () => void) => ReactNode;
}

/** Passes `children` a function that dials `phone` or opens a copy dialog. It needs no store. */
export function PhoneCall({ phone, children }: PhoneCallProps): ReactNode {
  const { dialer, deviceInfo } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function startCall(): void {
    Keyboard.dismiss();
    const { dialString } = parsePhoneNumber(phone, deviceInfo.regionCode);
    // The error is not logged, because its message contains the number.
    dialer.dialNumber(dialString).catch(() => setHasFailed(true));
  }

  return (
    <>
      <DoubleTapExemption kind='emergency'>{children(startCall)}</DoubleTapExemption>
      {hasFailed && <NumberDialog phone={phone} onClose={() => setHasFailed(false)} />}
    </>
  );
}

interface EmergencyCallButtonProps {
  emergencyNumber: string;
}

export function EmergencyCallButton({ emergencyNumber }: EmergencyCallButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PhoneCall phone={emergencyNumber}>
      {startCall => (
        <ActionButton
          isLarge
          variant='emergency'
          icon='phone'
          label={t('emergency.call.number', { number: emergencyNumber })}
          onPress={startCall}
        />
      )}
    </PhoneCall>
  );
}
