import { useEffect, useState } from 'react';

import { createReadFilter, type ReadFilter } from '@/domain/scanner/readFilter';

import { useServices } from '../useServices';

export function useReadFilter(isCameraRunning: boolean): ReadFilter {
  const { clock } = useServices();
  const [readFilter] = useState(() => createReadFilter(() => clock.getNow().getTime()));
  useEffect(() => readFilter.restartTimeout(), [readFilter, isCameraRunning]);
  return readFilter;
}
