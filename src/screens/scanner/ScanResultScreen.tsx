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
import { hasNoFamilyMatch } from '@/domain/scanner/checkFamily';
import { readScan } from '@/domain/scanner/readScan';
import { useTextRecognition, type Recognition } from '@/hooks/photos/useTextRecognition';
import { useFamilyCheck, useResultAfterSuspects } from '@/hooks/scanner/useFamilyCheck';
import { useScanAlertDismissal } from '@/hooks/scanner/useLabelAlerts';
import { useScanDetails } from '@/hooks/scanner/useScanDetails';
import { useStarToggle } from '@/hooks/scanner/useStarToggle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ScreenProps } from '@/screens/routes';
import { rejectScannedProduct } from '@/store/scanner/scanThunks';

/** Below this width the buttons stack. Only the main one is then pinned, so the result stays visible. */
const MIN_BUTTON_ROW_WINDOW_WIDTH = 280;

function ResultButtons({ buttons }: { buttons: ActionButtonProps[] }): ReactNode {
  return (
    buttons.length > 0 && (
      <ButtonRow>
        {buttons.map(button => (
          <ActionButton key={button.label} {...button} />
        ))}
      </ButtonRow>
    )
  );
}

interface LoadedScanResultProps extends Pick<ScreenProps<'ScanResult'>, 'navigation'> {
  details: ScanDetails;
}

function LoadedScanResult({ details, navigation }: LoadedScanResultProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scan, product, records, hasUnreadableRecords } = details;
  const { id: scanId, childId } = scan;
  const profile = useChildProfile(childId);
  const reading = readScan(scan, records, hasUnreadableRecords);
  const childResults = useFamilyCheck(reading, childId);
  const hasLabel = reading.labels.length > 0;
  const isInsufficient = childResults[0]?.result.verdict === 'insufficientData';
  const starToggle = useStarToggle(details);
  const isFromOurFoods = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'OurFoods')
  );
  // Below a warning, a pinned "Add" would read as approval.
  const addFoodAction =
    isFromOurFoods && !product && hasNoFamilyMatch(childResults) ? starToggle : null;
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
  const photoAction = useTextRecognition(openPackLabel);
  const scanAction: ActionButtonProps = {
    icon: hasLabel ? 'barcode-scan' : undefined,
    label: t('scanner.result.scanAnother'),
    onPress: () => navigation.popTo('Scanner', { childId }),
  };
  const packLabelKey = scan.status === 'manual' ? 'scanner.result.editPack' : 'scanner.checkPack';
  const buttons: ActionButtonProps[] = [
    {
      variant: isInsufficient ? 'primary' : 'outlined',
      label: t(hasLabel ? packLabelKey : 'scanner.typeIngredients'),
      onPress: openPackLabel,
    },
    {
      variant: hasLabel && !isInsufficient ? 'primary' : 'outlined',
      ...(addFoodAction ?? scanAction),
    },
  ];
  const isNarrow = useIsNarrowWindow(MIN_BUTTON_ROW_WINDOW_WIDTH);
  const isPinned = ({ variant }: ActionButtonProps): boolean => !isNarrow || variant === 'primary';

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
      footer={
        <>
          {!hasLabel && (
            <ActionButton
              icon='camera-outline'
              label={t('scanner.photographIngredients')}
              isPending={photoAction.isPending}
              onPress={() => photoAction.run('camera')}
            />
          )}
          <ResultButtons buttons={buttons.filter(isPinned)} />
        </>
      }
    >
      {hasLabel ? (
        <CheckedScanView details={details} childResults={childResults} onReject={rejectAction.run}>
          {product && <ProductNoteCard details={{ product, records }} />}
        </CheckedScanView>
      ) : (
        <UncheckedScanState scan={scan} childName={profile.child.name} />
      )}
      <ResultButtons buttons={buttons.filter(button => !isPinned(button))} />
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
