import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListGroupSegment } from '@/components/molecules/ListRow';
import { SearchField } from '@/components/molecules/SearchField';
import { ProductFilters } from '@/components/organisms/products/ProductFilters';
import { ProductRow } from '@/components/organisms/products/ProductRow';
import { RefreshCard, RefreshProgressCard } from '@/components/organisms/products/RefreshCards';
import { DiaryErrorNotice } from '@/components/organisms/scanner/DiaryErrorNotice';
import { ListCredit } from '@/components/organisms/scanner/ListCredit';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { usePagedProducts } from '@/hooks/products/useProducts';
import { useShareProducts } from '@/hooks/products/useShareProducts';
import { useResultAfterSuspects } from '@/hooks/scanner/useFamilyCheck';
import { useResetOnNewScan } from '@/hooks/scanner/useResetOnNewScan';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfiles, useOptionalChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordCount } from '@/hooks/useRecords';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { addSectionTitles } from '@/presenters/listSections';
import type { ScreenProps } from '@/screens/routes';
import { refreshAllProducts } from '@/store/products/productThunks';
import { spacing } from '@/styles/spacing';

function ProductsEmptyState({ hasProducts }: { hasProducts: boolean }): ReactNode {
  const { t } = useTranslation();
  const state = hasProducts ? 'noResults' : 'empty';
  return (
    <EmptyState
      picture={hasProducts ? 'search' : <Picture name='products' size={128} backdrop='sand' />}
      title={t(`products.${state}.title`)}
      description={t(`products.${state}.description`)}
    />
  );
}

export function OurFoodsScreen({ navigation, route }: ScreenProps<'OurFoods'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const now = useNow();
  const allProfiles = useChildProfiles();
  const [filterChildId, setFilterChildId] = useState<string | null>(null);
  const [isNoMatchOnly, setIsNoMatchOnly] = useState(false);
  const [searchInput, setSearchInput] = useState('');
  useResetOnNewScan(() => {
    setSearchInput('');
    setIsNoMatchOnly(false);
  });

  const filterProfile = useOptionalChildProfile(filterChildId);
  const profiles = filterProfile ? [filterProfile] : allProfiles;
  const childId = filterProfile?.child.id ?? route.params.childId;
  const searchText = useDeferredValue(searchInput.trim());
  const filter = {
    searchText,
    noMatchChildIds: isNoMatchOnly ? profiles.map(({ child }) => child.id) : [],
  };
  const result = useResultAfterSuspects(usePagedProducts(filter));
  const productCount = useRecordCount({ recordType: 'product' }).data;
  const isRefreshing = useAppSelector(state => state.products.isRefreshing);
  const shareAction = useShareProducts(filter, profiles);
  const refreshAction = useAsyncAction('refreshAllProducts', async () => {
    await dispatch(refreshAllProducts());
    showSnackbar({ text: t('products.refresh.requested') });
  });

  const hasItems = Boolean(result.data?.length);
  const mainSection = searchText !== '' || isNoMatchOnly ? 'matching' : 'all';
  const rows =
    result.data &&
    addSectionTitles(result.data, ({ id, section }) => ({
      id,
      title: t(`products.sections.${section === 'changed' ? section : mainSection}`),
    }));

  return (
    <ListTemplate
      title={t('products.title')}
      actions={
        hasItems && (
          <>
            <IconAction
              icon='refresh'
              label={t('products.refresh.action')}
              isDisabled={isRefreshing}
              onPress={refreshAction.run}
            />
            <IconAction
              icon='share-variant-outline'
              label={t('products.share.action')}
              isDisabled={shareAction.isPending}
              onPress={shareAction.run}
            />
          </>
        )
      }
      result={{ ...result, data: rows }}
      isGrouped
      renderItem={({ item, sectionTitle, isSectionEnd }) => (
        <Column style={isSectionEnd && styles.sectionEnd}>
          {sectionTitle && <Heading>{sectionTitle}</Heading>}
          <ListGroupSegment isFirst={sectionTitle !== null} isLast={isSectionEnd}>
            <ProductRow
              details={item}
              childId={filterProfile?.child.id}
              now={now}
              onPress={() => navigation.navigate('Product', { childId, productId: item.id })}
            />
          </ListGroupSegment>
        </Column>
      )}
      addButton={{
        icon: 'barcode-scan',
        label: t('products.add'),
        onPress: () => navigation.navigate('Scanner', { childId }),
      }}
      toolbar={
        productCount !== 0 && (
          <SearchField
            label={
              productCount
                ? t('products.searchCount', { count: productCount })
                : t('products.search')
            }
            value={searchInput}
            onChange={setSearchInput}
          />
        )
      }
      header={
        Boolean(productCount) && (
          <Column style={styles.header}>
            <ProductFilters
              childId={filterProfile?.child.id}
              isNoMatchOnly={isNoMatchOnly}
              onChildChange={setFilterChildId}
              onNoMatchOnlyChange={setIsNoMatchOnly}
            />
            <RefreshProgressCard />
            {hasItems && <DiaryErrorNotice />}
          </Column>
        )
      }
      listFooter={
        <>
          <RefreshCard
            label={t('products.refresh.all')}
            isPending={isRefreshing}
            onPress={refreshAction.run}
          />
          <ListCredit records={result.data?.flatMap(({ records }) => records) ?? []} />
        </>
      }
      emptyState={<ProductsEmptyState hasProducts={Boolean(productCount)} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
});
