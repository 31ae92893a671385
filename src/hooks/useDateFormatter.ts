import { getDateFormatter, type DateFormatter } from '@/presenters/dateFormatter';

import { useServices } from './useServices';

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().deviceInfo);
}
