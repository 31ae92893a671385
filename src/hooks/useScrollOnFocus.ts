import { createContext, use, type ComponentRef, type RefCallback } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';

export type ViewInstance = ComponentRef<typeof View>;

export const ScrollToViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/**
 * Returns the ref for a field that has no text input. A form focuses its first invalid field
 * through `fieldRef`, which then scrolls the view to the top of the screen.
 */
export function useScrollOnFocus(fieldRef: RefCallBack): RefCallback<ViewInstance> {
  const scrollToView = use(ScrollToViewContext);
  return view => fieldRef(view && { focus: () => scrollToView?.(view) });
}
