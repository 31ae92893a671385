import type { ReactNode } from 'react';

import { getFoodTextPicture } from '@/assets/pictures/pictureLookup';
import { Picture } from '@/components/atomic/Picture';

export function FoodBadge({ food }: { food: string }): ReactNode {
  return <Picture name={getFoodTextPicture(food)} backdrop='sand' />;
}
