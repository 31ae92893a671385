import { createContext, use } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** Replaces the current message. Null dismisses it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

// Separate contexts, so that a message re-renders only the component that displays it.
export const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);
export const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbarMessage(): SnackbarMessage | null {
  return use(SnackbarMessageContext);
}

export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, 'ShowSnackbarContext');
}
