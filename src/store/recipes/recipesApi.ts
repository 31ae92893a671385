import { readProductRecords } from '@/database/queries/labelQueries';
import { isEqualValue } from '@/domain/records/digest';
import { listCurrentVersions } from '@/domain/scanner/labelVersions';
import type { UpdatedSubstitute } from '@/domain/substitutes/familyRule';
import type { FamilySubstitute } from '@/schemas/recipe';

import { getRecordTag, recordsApi } from '../recordsApi';
import { LABEL_TAGS } from '../scanner/scannerApi';
import type { StoreContext } from '../storeContext';

async function addLaterLabels(
  { recordRepository }: StoreContext,
  substitute: FamilySubstitute
): Promise<UpdatedSubstitute> {
  const { scannedProduct } = substitute;
  if (!scannedProduct) {
    return { ...substitute, laterLabels: [] };
  }
  const { records, hasUnreadableRecords } = await readProductRecords(
    recordRepository,
    scannedProduct
  );
  const laterLabels = listCurrentVersions(records)
    .map(({ data }) => data)
    .filter(data => !scannedProduct.labels.some(savedData => isEqualValue(savedData, data)));
  return { ...substitute, laterLabels, hasUnreadableRecords };
}

export const recipesApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listFamilySubstitutes: build.query<UpdatedSubstitute[], void>({
      query: () => async context => {
        const substitutes = await context.recordRepository.listRecords({
          recordType: 'familySubstitute',
        });
        return Promise.all(substitutes.map(substitute => addLaterLabels(context, substitute)));
      },
      providesTags: [...LABEL_TAGS, getRecordTag('familySubstitute')],
    }),
  }),
});
