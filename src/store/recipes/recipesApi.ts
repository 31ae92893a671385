import { readProductRecords } from '@/database/labelQueries';
import { listCurrentVersions } from '@/domain/scanner/labelVersions';
import type { FamilySubstitute } from '@/schemas/recipe';

import { getRecordTag, recordsApi } from '../recordsApi';
import { LABEL_TAGS } from '../scanner/scannerApi';
import type { StoreContext } from '../storeContext';

async function addCurrentLabels(
  { recordRepository }: StoreContext,
  substitute: FamilySubstitute
): Promise<FamilySubstitute> {
  const { scannedProduct } = substitute;
  if (!scannedProduct) {
    return substitute;
  }
  const { records } = await readProductRecords(recordRepository, scannedProduct);
  const labels = [
    ...scannedProduct.labels,
    ...listCurrentVersions(records).map(({ data }) => data),
  ];
  return { ...substitute, scannedProduct: { ...scannedProduct, labels } };
}

export const recipesApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    /** A substitute from a scanned product also has that product's current labels. */
    listFamilySubstitutes: build.query<FamilySubstitute[], void>({
      query: () => async context => {
        const substitutes = await context.recordRepository.listRecords({
          recordType: 'familySubstitute',
        });
        return Promise.all(substitutes.map(substitute => addCurrentLabels(context, substitute)));
      },
      providesTags: [...LABEL_TAGS, getRecordTag('familySubstitute')],
    }),
  }),
});
