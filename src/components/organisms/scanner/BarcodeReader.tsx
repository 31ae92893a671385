import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { LoadingState } from '@/components/molecules/QueryView';
import { extractBarcode, type DecodedSymbol, type ScannedCode } from '@/domain/scanner/barcode';
import { useCameraPermission } from '@/hooks/scanner/useCameraPermission';
import { useIsScreenVisible } from '@/hooks/scanner/useIsScreenVisible';
import { useReadFilter } from '@/hooks/scanner/useReadFilter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import { Viewfinder } from './Viewfinder';

interface BarcodeReaderProps {
  /** Called once for each pack. Reads are ignored until the returned promise settles. */
  onRead: (code: ScannedCode) => Promise<void>;
}

/** The camera, or the reason why it cannot run. */
export function BarcodeReader({ onRead }: BarcodeReaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const permission = useCameraPermission();
  const isScreenVisible = useIsScreenVisible();
  const readFilter = useReadFilter(isScreenVisible);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isRepeatInView, setIsRepeatInView] = useState(false);
  const readAction = useAsyncAction(
    'readBarcode',
    (code: ScannedCode) =>
      onRead(code).then(haptics.playImpact, (error: unknown) => {
        readFilter.reportFailure();
        setIsRepeatInView(false);
        throw error;
      }),
    t('scanner.camera.saveFailed')
  );

  function handleDecode(symbol: DecodedSymbol): void {
    const barcode = extractBarcode(symbol);
    // A queued frame can arrive between the navigation and the render that stops the camera.
    if (barcode === null || readAction.isPending || !navigation.isFocused()) {
      return;
    }
    const readStatus = readFilter.classifyRead(barcode);
    setIsRepeatInView(readStatus === 'repeat');
    if (readStatus === 'accepted') {
      readAction.run({ barcode, isUpcE: symbol.format === 'upcE' });
    }
  }

  const status = hasCameraFailed ? 'failed' : permission.status;
  if (status === null) {
    return <LoadingState />;
  }
  if (status !== 'granted') {
    return (
      <EmptyState
        picture={status === 'undetermined' ? 'barcode' : 'camera'}
        title={t(`scanner.camera.${status}.title`)}
        description={t(`scanner.camera.${status}.description`)}
        action={{
          label: t(`scanner.camera.${status}.action`),
          onPress: hasCameraFailed ? () => setHasCameraFailed(false) : permission.requestAccess,
        }}
      />
    );
  }
  return (
    <Viewfinder
      isRunning={isScreenVisible}
      hint={t(isRepeatInView ? 'scanner.camera.repeatHint' : 'scanner.camera.hint')}
      onDecode={handleDecode}
      onError={() => setHasCameraFailed(true)}
    />
  );
}
