import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PackLabelForm } from '@/components/organisms/scanner/PackLabelForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { useInitialResult } from '@/hooks/queryResult';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecord } from '@/hooks/useRecords';
import type { PackEntry } from '@/schemas/forms/packLabelForm';
import type { Scan } from '@/schemas/scan';
import type { ScreenProps } from '@/screens/routes';
import { saveManualScan } from '@/store/scanner/scanThunks';

interface SourceScanLoaderProps {
  title: string;
  scanId: string;
  children: (scan: Scan) => ReactNode;
}

function SourceScanLoader({ scanId, ...screenProps }: SourceScanLoaderProps): ReactNode {
  const result = useInitialResult(useRecord('scan', scanId));
  return <QueryScreen result={result} {...screenProps} />;
}

export function PackLabelScreen({ navigation, route }: ScreenProps<'PackLabel'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { childId, scanId: sourceScanId, recognition } = route.params;
  const profile = useChildProfile(childId);
  const title = t('scanner.checkTitle', { name: profile.child.name });

  async function saveEntry(entry: PackEntry, sourceScan: Scan | null): Promise<void> {
    const scanId = await dispatch(saveManualScan(entry, sourceScan, profile));
    navigation.popTo('ScanResult', { childId, scanId });
  }

  function renderForm(sourceScan: Scan | null): ReactNode {
    return (
      <PackLabelForm
        title={title}
        sourceScan={sourceScan}
        initialRecognition={recognition}
        onSubmit={entry => saveEntry(entry, sourceScan)}
      />
    );
  }

  return sourceScanId === undefined ? (
    renderForm(null)
  ) : (
    <SourceScanLoader title={title} scanId={sourceScanId}>
      {renderForm}
    </SourceScanLoader>
  );
}
