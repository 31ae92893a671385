import type { EmergencyServices } from '@/services/emergency';

export function createEmergencyAdapters(): EmergencyServices {
  return {};
}
