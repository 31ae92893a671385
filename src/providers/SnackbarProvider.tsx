import { useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  ShowSnackbarContext,
  SnackbarMessageContext,
  type SnackbarMessage,
} from '@/hooks/useSnackbar';

const DEFAULT_DURATION_MS = 6000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  useAnnouncement(message?.text ?? null);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setMessage(null), message.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ShowSnackbarContext value={setMessage}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}
