import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LIBRARIES } from '@/assets/licenses';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListGroupSegment, ListRow } from '@/components/molecules/ListRow';
import { SearchField } from '@/components/molecules/SearchField';
import { ListTemplate } from '@/components/templates/ListTemplate';
import type { ScreenProps } from '@/screens/routes';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerms = searchText.toLowerCase().split(/\s+/);
  const libraries = LIBRARIES.filter(({ id, license }) =>
    searchTerms.every(term => `${id} ${license}`.toLowerCase().includes(term))
  );

  return (
    <ListTemplate
      isGrouped
      title={t('settings.licenses.title')}
      result={{ data: libraries, isError: false, refetch: () => undefined }}
      toolbar={
        <SearchField
          label={t('settings.licenses.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      renderItem={library => (
        <ListGroupSegment isFirst={library === libraries[0]} isLast={library === libraries.at(-1)}>
          <ListRow
            title={library.id}
            description={library.license}
            onPress={() => navigation.navigate('License', { library })}
          />
        </ListGroupSegment>
      )}
      emptyState={
        <EmptyState
          picture='search'
          title={t('settings.licenses.noResults')}
          description={t('settings.licenses.noResultsHint')}
        />
      }
    />
  );
}
