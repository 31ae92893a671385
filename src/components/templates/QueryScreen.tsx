import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { QueryView } from '@/components/molecules/QueryView';
import type { QueryResult } from '@/hooks/queryResult';

import { ScreenTemplate } from './ScreenTemplate';

export function DeletedState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture='search'
      title={t('common.deleted.title')}
      description={t('common.deleted.description')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}

interface QueryScreenProps<TData> {
  /** The title of the loading, error and deleted states. */
  title: string;
  /** Null `data` means that the record was deleted. */
  result: QueryResult<TData | null>;
  /** Renders the whole screen, template included. */
  children: (data: TData) => ReactNode;
}

/** For read-only screens: an error or a deletion unmounts `children`. Forms use `FormLoader`. */
export function QueryScreen<TData>({
  title,
  result,
  children,
}: QueryScreenProps<TData>): ReactNode {
  if (result.data && !result.isError) {
    return children(result.data);
  }
  return (
    <ScreenTemplate title={title}>
      <QueryView result={result}>
        {() =>
          result.isIncomplete ? (
            <PartialResultNotice title={title} result={result} />
          ) : (
            <DeletedState />
          )
        }
      </QueryView>
    </ScreenTemplate>
  );
}
