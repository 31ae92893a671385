import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedState } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useOptionalChildProfile } from '@/hooks/useFamily';

interface ChildRouteGuardProps {
  params: object | undefined;
  children: ReactNode;
}

/** Replaces a screen whose `childId` parameter names a child that has been deleted. */
export function ChildRouteGuard({ params, children }: ChildRouteGuardProps): ReactNode {
  const { t } = useTranslation();
  const { childId = null } = (params ?? {}) as { childId?: string };
  const profile = useOptionalChildProfile(childId);

  if (childId !== null && !profile) {
    return (
      <ScreenTemplate title={t('common.appName')}>
        <DeletedState />
      </ScreenTemplate>
    );
  }
  return children;
}
