import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedState } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useCurrentChildProfile } from '@/hooks/useFamily';

interface ChildRouteGuardProps {
  params: object | undefined;
  children: ReactNode;
}

/** Replaces a screen whose `childId` names a deleted child, and redirects that of a merged one. */
export function ChildRouteGuard({ params, children }: ChildRouteGuardProps): ReactNode {
  const { t } = useTranslation();
  const { childId = null } = (params ?? {}) as { childId?: string };
  const navigation = useNavigation();
  const currentChildId = useCurrentChildProfile(childId)?.child.id;
  const isOutdated = currentChildId !== undefined && currentChildId !== childId;

  useEffect(() => {
    if (isOutdated) {
      navigation.dispatch(CommonActions.setParams({ childId: currentChildId }));
    }
  }, [currentChildId, isOutdated, navigation]);

  if (childId !== null && currentChildId === undefined) {
    return (
      <ScreenTemplate title={t('common.appName')}>
        <DeletedState />
      </ScreenTemplate>
    );
  }
  return isOutdated ? null : children;
}
