import { useEffect, useEffectEvent } from 'react';

import { useReplaceRouteId } from './useReplaceRouteId';
import { useSuccessors } from './useRestoration';

/** Replaces each of `ids` in the open routes once its record has been restored or merged. */
export function useFollowRouteIds(ids: string[]): void {
  const successors = useSuccessors(ids.length > 0 ? ids : null);
  const replaceRouteId = useEffectEvent(useReplaceRouteId());

  useEffect(() => {
    for (const [id, successor] of Object.entries(successors ?? {})) {
      if (successor.isLive && successor.id !== id) {
        replaceRouteId(id, successor.id);
      }
    }
  }, [successors]);
}
