import type { ReactNode } from 'react';

import { ToleratedFormsNotice } from '@/components/organisms/children/ToleratedFormsNotice';
import type { ChildProfile } from '@/domain/children/childProfile';
import { isDefinite } from '@/domain/recipes/checking/findWarnings';
import type { LineWarning } from '@/schemas/swapResult';

interface ToleratedFormNoticesProps {
  warnings: LineWarning[];
  profiles: ChildProfile[];
}

export function ToleratedFormNotices({ warnings, profiles }: ToleratedFormNoticesProps): ReactNode {
  return profiles.map(profile => (
    <ToleratedFormsNotice
      key={profile.child.id}
      profile={profile}
      allergens={warnings
        .filter(warning => isDefinite(warning) && warning.childId === profile.child.id)
        .map(warning => warning.allergen)}
    />
  ));
}
