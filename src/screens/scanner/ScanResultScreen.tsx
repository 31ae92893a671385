import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { ButtonRow } from '@/components/atomic/Layout';
import { ProductNoteCard } from '@/components/organisms/products/ProductNoteCard';
import { CheckedScanView } from '@/components/organisms/scanner/CheckedScanView';
import { UncheckedScanState } from '@/components/organisms/scanner/UncheckedScanState';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import type { ScanDetails } from '@/database/queries/labelQueries';
import { readScan } from '@/domain/scanner/readScan';
import { useTextRecognition, type Recognition } from '@/hooks/photos/useTextRecognition';
import { useFamilyCheck, useResultAfterSuspects } from '@/hooks/scanner/useFamilyCheck';
import { useScanAlertDismissal } from '@/hooks/scanner/useLabelAlerts';
import { useScanDetails } from '@/hooks/scanner/useScanDetails';
import { useStarToggle } from '@/hooks/scanner/useStarToggle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';
import { rejectScannedProduct } from '@/store/scanner/scanThunks';

interface LoadedScanResultProps extends Pick<ScreenProps<'ScanResult'>, 'navigation'> {
  details: ScanDetails;
}

function LoadedScanResult({ details, navigation }: LoadedScanResultProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scan, product, records } = details;
  const { id: scanId, childId } = scan;
  const profile = useChildProfile(childId);
  const reading = readScan(scan, records);
  const childResults = useFamilyCheck(reading, childId);
  const hasLabel = reading.labels.length > 0;
  const verdict = childResults[0]?.result.verdict;
  const isInsufficient = verdict === 'insufficientData';
  const starToggle = useStarToggle(details);
  const isFromOurFoods = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'OurFoods')
  );
  // Below a warning, a pinned "Add" would read as approval.
  const hasNoMatch = verdict === 'noMatch' || verdict === 'worthChecking';
  const addFoodAction = isFromOurFoods && hasNoMatch && !product ? starToggle : null;
  const rejectAction = useAsyncAction('rejectScannedProduct', async () => {
    navigation.setParams({ scanId: await dispatch(rejectScannedProduct(details, profile)) });
  });
  useScanAlertDismissal(scanId);

  function openPackLabel(recognition?: Recognition): void {
    // Recognition can complete after this screen has lost focus.
    if (navigation.isFocused()) {
      navigation.navigate('PackLabel', { childId, scanId, recognition });
    }
  }
  const openScanner = (): void => navigation.popTo('Scanner', { childId });
  const scanAction: ActionButtonProps = {
    icon: 'barcode-scan',
    label: t('scanner.result.scanAnother'),
    onPress: openScanner,
  };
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
        {...(addFoodAction ?? scanAction)}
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
        <>
          {starToggle && !addFoodAction && <IconAction {...starToggle} />}
          <IconAction
            icon='history'
            label={t('scanner.history.title')}
            onPress={() => navigation.popTo('ScanHistory', { childId })}
          />
        </>
      }
      footer={hasLabel ? checkedFooter : uncheckedFooter}
    >
      {hasLabel ? (
        <CheckedScanView details={details} childResults={childResults} onReject={rejectAction.run}>
          {product && <ProductNoteCard details={{ product, records }} />}
        </CheckedScanView>
      ) : (
        <UncheckedScanState scan={scan} childName={profile.child.name} />
      )}
    </ScreenTemplate>
  );
}

export function ScanResultScreen({ navigation, route }: ScreenProps<'ScanResult'>): ReactNode {
  const { t } = useTranslation();
  const result = useResultAfterSuspects(useScanDetails(route.params.scanId));
  return (
    <QueryScreen title={t('scanner.result.title')} result={result}>
      {details => (
        <LoadedScanResult key={details.scan.id} details={details} navigation={navigation} />
      )}
    </QueryScreen>
  );
}
