import type { MedicineQuery } from '@/database/queries/medicineStock';
import { toPageData, type QueryResult } from '@/hooks/queryResult';
import type { Medicine } from '@/schemas/medicine';
import { medicinesApi } from '@/store/medicines/medicinesApi';

/** Reads medicines with `usedAt` derived from the dose log, which `useRecords` does not do. */
export function useMedicines(query: MedicineQuery = {}): QueryResult<Medicine[]> {
  const { currentData, isError, refetch } = medicinesApi.useListMedicinesQuery(query);
  return { ...toPageData(currentData), isError, refetch };
}

/** `data` is null when no visible medicine has `id`. */
export function useMedicine(id: string): QueryResult<Medicine | null> {
  const result = useMedicines({ id });
  return { ...result, data: result.data && (result.data[0] ?? null) };
}
