import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActiveChildProfile } from '../useFamily';
import { useServices } from '../useServices';

/** Opens `SwapInput` with the text or link that launched the app, or that is shared later. */
export function useSharedRecipeNavigation(): void {
  const navigation = useNavigation();
  const { shareReceiver, logger } = useServices();
  const childId = useActiveChildProfile()?.child.id;

  useEffect(() => {
    if (childId === undefined) {
      return undefined;
    }

    function openSharedText(): void {
      // A build without the iOS app group throws here. Uncaught, the error would unmount Home.
      try {
        const sharedText = shareReceiver.takeSharedText();
        if (sharedText) {
          // `push` keeps open forms mounted, including another `SwapInput`.
          navigation.dispatch(StackActions.push('SwapInput', { childId, sharedText }));
        }
      } catch (error) {
        logger.logError('takeSharedText', error);
      }
    }

    openSharedText();
    return shareReceiver.subscribe(openSharedText);
  }, [childId, logger, navigation, shareReceiver]);
}
