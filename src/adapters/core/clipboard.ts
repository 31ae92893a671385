import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/core';

export function createClipboard(): Clipboard {
  return {
    readText: () => getStringAsync(),
    writeText: async text => {
      await setStringAsync(text);
    },
  };
}
