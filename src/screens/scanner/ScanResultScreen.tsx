import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { ButtonRow } from '@/components/atomic/Layout';
import { CheckedScanView } from '@/components/organisms/scanner/CheckedScanView';
import { UncheckedScanState } from '@/components/organisms/scanner/UncheckedScanState';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { checkScan, readScan } from '@/domain/scanner/checkScan';
import { useTextRecognition, type Recognition } from '@/hooks/photos/useTextRecognition';
import { useScanAlertDismissal } from '@/hooks/scanner/useScanAlertDismissal';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecord } from '@/hooks/useRecords';
import type { Scan } from '@/schemas/scan';
import type { ScreenProps } from '@/screens/routes';

interface LoadedScanResultProps extends Pick<ScreenProps<'ScanResult'>, 'navigation'> {
  scan: Scan;
}

function LoadedScanResult({ scan, navigation }: LoadedScanResultProps): ReactNode {
  const { t } = useTranslation();
  const { id: scanId, childId } = scan;
  const profile = useChildProfile(childId);
  const reading = readScan(scan);
  const result = checkScan(reading, profile);
  const hasLabel = result.labels.length > 0;
  const isInsufficient = result.verdict === 'insufficientData';
  useScanAlertDismissal(scanId);

  function openPackLabel(recognition?: Recognition): void {
    // Recognition can complete after this screen has lost focus.
    if (navigation.isFocused()) {
      navigation.navigate('PackLabel', { childId, scanId, recognition });
    }
  }
  const openScanner = (): void => navigation.popTo('Scanner', { childId });
  const photoAction = useTextRecognition(openPackLabel);

  const checkedFooter = (
    <ButtonRow>
      <ActionButton
        variant={isInsufficient ? 'primary' : 'outlined'}
        label={t(scan.status === 'manual' ? 'scanner.result.editPack' : 'scanner.checkPack')}
        onPress={openPackLabel}
      />
      <ActionButton
        variant={isInsufficient ? 'outlined' : 'primary'}
        icon='barcode-scan'
        label={t('scanner.result.scanAnother')}
        onPress={openScanner}
      />
    </ButtonRow>
  );
  const uncheckedFooter = (
    <>
      <ActionButton
        icon='camera-outline'
        label={t('scanner.photographIngredients')}
        isPending={photoAction.isPending}
        onPress={() => photoAction.run('camera')}
      />
      <ButtonRow>
        {' '}
        <ActionButton
          variant='outlined'
          label={t('scanner.typeIngredients')}
          onPress={openPackLabel}
        />
        <ActionButton
          variant='outlined'
          label={t('scanner.result.scanAnother')}
          onPress={openScanner}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenTemplate
      title={t('scanner.result.title')}
      actions={
        <IconAction
          icon='history'
          label={t('scanner.history.title')}
          onPress={() => navigation.popTo('ScanHistory', { childId })}
        />
      }
      footer={hasLabel ? checkedFooter : uncheckedFooter}
    >
      {hasLabel ? (
        <CheckedScanView scan={scan} profile={profile} reading={reading} result={result} />
      ) : (
        <UncheckedScanState scan={scan} childName={profile.child.name} />
      )}
    </ScreenTemplate>
  );
}

export function ScanResultScreen({ navigation, route }: ScreenProps<'ScanResult'>): ReactNode {
  const { t } = useTranslation();
  const result = useRecord('scan', route.params.scanId);
  return (
    <QueryScreen title={t('scanner.result.title')} result={result}>
      {scan => <LoadedScanResult key={scan.id} scan={scan} navigation={navigation} />}
    </QueryScreen>
  );
}
