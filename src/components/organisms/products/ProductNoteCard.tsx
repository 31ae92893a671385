import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Picture } from '@/components/atomic/Picture';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import {
  findRecentChange,
  getPackCheckedInstant,
  type ProductDetails,
} from '@/domain/products/productState';
import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import { formatPackChecked } from '@/presenters/productsText';

/** A starred product's note and the date of its last pack check. */
export function ProductNoteCard({ details }: { details: ProductDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const now = useNow();
  const { clock } = useServices();
  const writeWithUndo = useWriteWithUndo();
  const { product } = details;
  const checkedInstant = getPackCheckedInstant(details);
  const isCheckCurrent =
    checkedInstant !== null && isSameDay(checkedInstant, now) && !findRecentChange(details, now);
  const markAction = useAsyncAction('markPackChecked', () =>
    writeWithUndo({
      ...buildUndoableUpdate(product, { packCheckedAt: clock.getNow().toISOString() }),
      text: t('products.markedChecked'),
    })
  );

  return (
    <ListGroup>
      <ListRow
        title={formatPackChecked(details, dates)}
        description={product.note || t('products.addNote')}
        leading={<Picture name='products' backdrop='sand' />}
        onPress={() => navigation.navigate('EditProduct', { productId: product.id })}
      />
      {!isCheckCurrent && (
        <ActionButton
          variant='text'
          icon='eye-outline'
          label={t('products.markChecked')}
          onPress={markAction.run}
        />
      )}
    </ListGroup>
  );
}
