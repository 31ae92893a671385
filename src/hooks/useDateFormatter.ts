import { getDateFormatter, type DateFormatter } from '@/translations/dateFormatter';

import { useServices } from './useServices';

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().deviceInfo);
}
