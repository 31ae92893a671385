import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { DiaryErrorNotice } from '@/components/organisms/scanner/DiaryErrorNotice';
import { ListCredit } from '@/components/organisms/scanner/ListCredit';
import { ScanRow } from '@/components/organisms/scanner/ScanRow';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useResultAfterSuspects } from '@/hooks/scanner/useFamilyCheck';
import { useResetOnNewScan } from '@/hooks/scanner/useResetOnNewScan';
import { usePagedScanDetails } from '@/hooks/scanner/useScanDetails';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfiles, useOptionalChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { addSectionTitles } from '@/presenters/listSections';
import type { ScreenProps } from '@/screens/routes';

export function ScanHistoryScreen({ navigation, route }: ScreenProps<'ScanHistory'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDay } = useDateFormatter();
  const hasSiblings = useChildProfiles().length > 1;
  const [filterChildId, setFilterChildId] = useState<string | null>(route.params.childId);
  // If the selected child is deleted, the list is unfiltered.
  const childId = useOptionalChildProfile(filterChildId)?.child.id;
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDeferredValue(searchInput.trim());
  const result = useResultAfterSuspects(usePagedScanDetails({ childId, searchText }));
  const rows =
    result.data &&
    addSectionTitles(result.data, ({ scan }) => ({
      id: scan.id,
      title: formatDay(scan.scannedAt, now),
    }));
  useResetOnNewScan(scanChildId => {
    setSearchInput('');
    setFilterChildId(filterChildId && scanChildId);
  });

  return (
    <ListTemplate
      title={t('scanner.history.title')}
      result={{ ...result, data: rows }}
      header={!result.isError && <DiaryErrorNotice />}
      renderItem={({ item, sectionTitle }) => (
        <Column>
          {sectionTitle && <Heading>{sectionTitle}</Heading>}
          <ScanRow details={item} now={now} />
        </Column>
      )}
      listFooter={<ListCredit records={result.data?.map(({ scan }) => scan) ?? []} />}
      addButton={{
        icon: 'barcode-scan',
        label: t('scanner.scanLabel'),
        onPress: () =>
          navigation.navigate(
            'Scanner',
            { childId: childId ?? route.params.childId },
            { pop: true }
          ),
      }}
      toolbar={
        <>
          <SearchField
            label={t('scanner.history.search')}
            value={searchInput}
            onChange={setSearchInput}
          />
          {hasSiblings && (
            <ChildSelector
              selectedChildId={childId}
              onSelectChild={setFilterChildId}
              onSelectEveryone={() => setFilterChildId(null)}
            />
          )}
        </>
      }
      emptyState={
        searchText === '' ? (
          <EmptyState
            picture='barcode'
            title={t('scanner.history.none')}
            description={t('scanner.history.emptyDescription')}
          />
        ) : (
          <EmptyState
            picture='search'
            title={t('scanner.history.noResults.title')}
            description={t('scanner.history.noResults.description')}
          />
        )
      }
    />
  );
}
