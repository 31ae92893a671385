import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { ButtonRow } from '@/components/atomic/Layout';
import { BarcodeReader } from '@/components/organisms/scanner/BarcodeReader';
import { ScanAlertBanners } from '@/components/organisms/scanner/ScanAlertBanners';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import type { ScannedCode } from '@/domain/scanner/barcode';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';
import { startBarcodeScan } from '@/store/scanner/scanThunks';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { childId } = route.params;
  const profile = useChildProfile(childId);

  async function scanBarcode(code: ScannedCode): Promise<void> {
    const scanId = await dispatch(startBarcodeScan(code, profile));
    navigation.navigate('ScanResult', { childId, scanId });
  }

  return (
    <ScreenTemplate
      title={t('scanner.title', { name: profile.child.name })}
      actions={
        <IconAction
          icon='history'
          label={t('scanner.history.title')}
          onPress={() => navigation.navigate('ScanHistory', { childId }, { pop: true })}
        />
      }
      footer={
        <ButtonRow>
          <ActionButton
            variant='outlined'
            label={t('scanner.typeBarcode')}
            onPress={() => navigation.navigate('BarcodeEntry', { childId })}
          />
          <ActionButton
            variant='outlined'
            label={t('scanner.checkPack')}
            onPress={() => navigation.navigate('PackLabel', { childId })}
          />
        </ButtonRow>
      }
    >
      <ScanAlertBanners />
      <BarcodeReader onRead={scanBarcode} />
    </ScreenTemplate>
  );
}
