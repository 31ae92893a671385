import type { StatusCardProps } from '@/components/molecules/StatusCard';
import type { FoodConflict } from '@/domain/trials/foodConflicts';
import type { TrialEntry } from '@/schemas/foodTrial';

type Indicator = Pick<StatusCardProps, 'tone' | 'icon'>;

/** No outcome is green or has a tick: one exposure without a reaction does not prove tolerance. */
export const OUTCOME_INDICATORS: Record<TrialEntry['outcome'], Indicator> = {
  noReaction: { tone: 'neutral', icon: 'silverware-spoon' },
  reaction: { tone: 'danger', icon: 'alert-octagon' },
  unsure: { tone: 'warning', icon: 'alert' },
  refused: { tone: 'neutral', icon: 'minus' },
};

export const CONFLICT_INDICATORS: Record<FoodConflict['level'], Indicator> = {
  contains: { tone: 'danger', icon: 'alert-octagon' },
  possible: { tone: 'warning', icon: 'alert' },
  related: { tone: 'warning', icon: 'alert' },
};
