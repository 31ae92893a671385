import type {
  Alarm,
  Dialer,
  DocumentExporter,
  EmergencyServices,
  PrintableDocument,
  WakeLock,
} from '@/services/emergency';

import type { FakeDevice } from '../fakeDevice';
import { showSystemDialog } from './systemDialog';

export interface EmergencyFakes extends EmergencyServices {
  alarm: Alarm & { announcements: string[] };
  dialer: Dialer & { dialedNumbers: string[] };
  wakeLock: WakeLock & { tags: Set<string> };
  documentExporter: DocumentExporter & { documents: PrintableDocument[] };
}

/** While `arePermissionsDenied` is set, the device behaves as one that has no dialer. */
export function createEmergencyFakes(device: FakeDevice): EmergencyFakes {
  const announcements: string[] = [];
  const dialedNumbers: string[] = [];
  const tags = new Set<string>();
  const documents: PrintableDocument[] = [];

  return {
    alarm: { announcements, signalAlarm: text => void announcements.push(text) },
    dialer: {
      dialedNumbers,
      dialNumber: async dialString => {
        if (device.getState().arePermissionsDenied) {
          throw new Error('Simulated dialer failure: arePermissionsDenied=true');
        }
        dialedNumbers.push(dialString);
        showSystemDialog(`A phone would now call ${dialString}`);
      },
    },
    wakeLock: {
      tags,
      acquireLock: async tag => void tags.add(tag),
      releaseLock: async tag => void tags.delete(tag),
    },
    documentExporter: {
      documents,
      sharePdf: async document => {
        documents.push(document);
        showSystemDialog(`A phone would now share “${document.fileName}”`, document.html);
      },
    },
  };
}
