import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { ScanRow } from '@/components/organisms/scanner/ScanRow';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useChildProfiles, useOptionalChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function ScanHistoryScreen({ navigation, route }: ScreenProps<'ScanHistory'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const hasSiblings = useChildProfiles().length > 1;
  const [filterChildId, setFilterChildId] = useState<string | null>(route.params.childId);
  // If the selected child is deleted, the list is unfiltered.
  const childId = useOptionalChildProfile(filterChildId)?.child.id;
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDeferredValue(searchInput.trim());
  const result = usePagedRecords({ recordType: 'scan', childId, searchText, order: 'descending' });

  return (
    <ListTemplate
      title={t('scanner.history.title')}
      result={result}
      renderItem={scan => <ScanRow scan={scan} now={now} />}
      addButton={{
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
