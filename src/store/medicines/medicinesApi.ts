import { readMedicinePage, type MedicineQuery } from '@/database/queries/medicineStock';
import { readRecentDoses } from '@/database/queries/recentDoses';
import type { RecordPage } from '@/database/recordQueries';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { getRecordTag, recordsApi } from '../recordsApi';

export const medicinesApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listMedicines: build.query<RecordPage<Medicine>, MedicineQuery>({
      query: query => context => readMedicinePage(context.recordRepository, query),
      providesTags: [getRecordTag('medicine'), getRecordTag('doseLog')],
    }),
    listRecentDoses: build.query<RecordPage<DoseLog>, string>({
      query: childId => context => readRecentDoses(context.recordRepository, childId),
      providesTags: [getRecordTag('medicine'), getRecordTag('doseLog')],
    }),
  }),
});
