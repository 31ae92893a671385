import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ProductNoteCard } from '@/components/organisms/products/ProductNoteCard';
import { ProductRefreshCard } from '@/components/organisms/products/RefreshCards';
import { LabelChangeCard } from '@/components/organisms/scanner/LabelChangeCard';
import { LabelSections } from '@/components/organisms/scanner/LabelSections';
import { ProductHeader } from '@/components/organisms/scanner/ProductHeader';
import { VerdictCards } from '@/components/organisms/scanner/VerdictCards';
import { VERDICT_STYLES } from '@/components/organisms/scanner/verdictStyles';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { findRecentChange, type ProductDetails } from '@/domain/products/productState';
import { readCurrentLabels } from '@/domain/scanner/readScan';
import { useProductDetails } from '@/hooks/products/useProducts';
import { useFamilyCheck, useResultAfterSuspects } from '@/hooks/scanner/useFamilyCheck';
import { useAlertDismissal } from '@/hooks/scanner/useLabelAlerts';
import { useUnstarProduct } from '@/hooks/scanner/useUnstarProduct';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/presenters/formatters';
import { formatProductName } from '@/presenters/scannerText';
import type { ScreenProps } from '@/screens/routes';

function LoadedProduct({
  details,
  navigation,
  route,
}: ScreenProps<'Product'> & { details: ProductDetails }): ReactNode {
  const { t } = useTranslation();
  const { childId, productId } = route.params;
  const { product, records, hasUnreadableRecords } = details;
  const reading = readCurrentLabels(records, hasUnreadableRecords);
  const childResults = useFamilyCheck(reading, childId);
  const change = findRecentChange(details, useNow());
  const unstarProduct = useUnstarProduct();
  const removeAction = useAsyncAction('removeProduct', async () => {
    await unstarProduct(product);
    navigation.goBack();
  });
  useAlertDismissal('productAlert', productId);

  return (
    <ScreenTemplate
      title={t('products.title')}
      actions={<IconAction icon='star' label={t('products.unstar')} onPress={removeAction.run} />}
      footer={
        <ActionButton
          icon='camera-outline'
          label={t('scanner.checkPack')}
          onPress={() => navigation.navigate('PackLabel', { childId, productId })}
        />
      }
    >
      <ProductHeader
        name={formatProductName(product)}
        description={joinDetails(product.brand, t('products.isStarred'))}
        records={records}
      />
      <Column gap='md'>
        {reading.labels.length === 0 && (
          <StatusCard
            isProminent
            {...VERDICT_STYLES.pending}
            title={t('scanner.verdicts.pending')}
            description={t('products.noLabel')}
          />
        )}
        <VerdictCards childResults={childResults} />
        {change && <LabelChangeCard change={change} childResults={childResults} />}
        <ProductNoteCard details={details} />
        <Caption>{t('scanner.result.advice')}</Caption>
      </Column>
      <LabelSections childResults={childResults} records={records} />
      <ProductRefreshCard product={product} />
    </ScreenTemplate>
  );
}

export function ProductScreen(props: ScreenProps<'Product'>): ReactNode {
  const { t } = useTranslation();
  const result = useResultAfterSuspects(useProductDetails(props.route.params.productId));
  return (
    <QueryScreen title={t('products.title')} result={result}>
      {details => <LoadedProduct {...props} details={details} />}
    </QueryScreen>
  );
}
