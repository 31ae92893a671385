import { useNavigation } from '@react-navigation/native';

import type { FoodTrial } from '@/schemas/foodTrial';

export const TRIAL_ROUTE_NAMES = { intro: 'Introduction', ladder: 'Ladder' } as const;

export function useOpenTrial(): (trial: FoodTrial) => void {
  const navigation = useNavigation();
  return ({ id, childId, kind }) =>
    navigation.navigate(TRIAL_ROUTE_NAMES[kind], { childId, trialId: id });
}
