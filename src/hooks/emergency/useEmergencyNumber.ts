import { useEffect, useState } from 'react';

import { selectEmergencyNumber } from '@/database/queries/emergencyNumber';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';

import { useServices } from '../useServices';
import { useSetting } from '../useSettings';

function useNumberOrDefault(emergencyNumber: string | null): string {
  const { deviceInfo } = useServices();
  return emergencyNumber ?? getRegionDefaults(deviceInfo.regionCode).emergencyNumber;
}

export function useEmergencyNumber(): string {
  return useNumberOrDefault(useSetting('emergencyNumber'));
}

/** Returns the region's default until the stored number has been read, or if reading it fails. */
export function useEmergencyNumberWithoutStore(): string {
  const services = useServices();
  const [storedNumber, setStoredNumber] = useState<string | null>(null);

  useEffect(() => {
    services
      .openSqlConnection()
      .then(connection => selectEmergencyNumber(connection).finally(() => connection.close()))
      .then(setStoredNumber)
      .catch((error: unknown) => services.logger.logError('selectEmergencyNumber', error));
  }, [services]);

  return useNumberOrDefault(storedNumber);
}
