import type { Services } from '@/services';

import { createCoreAdapters } from './core';

export function createDeviceServices(): Services {
  return createCoreAdapters();
}
