import {
  CommonActions,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedOwnerContext } from '@/components/templates/DeletedOwner';
import { DeletedState } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useRegisterDraft } from '@/hooks/useDrafts';
import { FamilyContext, useChildProfiles, useCurrentChildProfile } from '@/hooks/useFamily';
import { useFollowRouteIds } from '@/hooks/useFollowRouteIds';
import { useRestoreAction, useRouteIds } from '@/hooks/useRestoration';

/** These screens exist without a child, and must not make the family's screens available. */
const CHILDLESS_ROUTE_NAMES = ['AddChild', 'DraftAllergy', 'Backup', 'Restore'];

interface ChildRouteGuardProps {
  params: object | undefined;
  children: ReactNode;
}

/**
 * Replaces a screen whose `childId` names a deleted child, and redirects that of a merged or restored
 * one. A screen with unsaved input stays mounted instead, with the child's last profile.
 */
export function ChildRouteGuard({ params, children }: ChildRouteGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { childId = null } = (params ?? {}) as { childId?: string };
  const profiles = useChildProfiles();
  const profile = useCurrentChildProfile(childId);
  const currentChildId = profile?.child.id;
  const isDeleted = childId !== null && currentChildId === undefined;
  const isOutdated = currentChildId !== undefined && currentChildId !== childId;
  const hasDraft = usePreventRemoveContext().preventedRoutes[route.key]?.preventRemove ?? false;
  const restoreAction = useRestoreAction(childId === null ? [] : [childId]);
  const [lastProfile, setLastProfile] = useState(profile);
  if (!isDeleted && !isOutdated && profile !== lastProfile) {
    setLastProfile(profile);
  }
  // `childId` changes only once the profiles hold the new id.
  useFollowRouteIds(useRouteIds().filter(id => hasDraft && id !== childId));
  useRegisterDraft(hasDraft && !CHILDLESS_ROUTE_NAMES.includes(route.name));

  useEffect(() => {
    if (isOutdated) {
      navigation.dispatch(CommonActions.setParams({ childId: currentChildId }));
    }
  }, [currentChildId, isOutdated, navigation]);

  if (isDeleted && !hasDraft) {
    return (
      <ScreenTemplate title={t('common.appName')}>
        <DeletedState />
      </ScreenTemplate>
    );
  }
  if (isOutdated && !hasDraft) {
    return null;
  }

  const name = lastProfile?.child.name ?? '';
  const deletedOwner = {
    title: t('forms.deleted.childTitle', { name }),
    restoreLabel: t('forms.deleted.restoreChild', { name }),
    restoreAction,
  };
  return (
    <FamilyContext
      value={lastProfile && (isDeleted || isOutdated) ? [...profiles, lastProfile] : profiles}
    >
      <DeletedOwnerContext value={isDeleted || restoreAction.isPending ? deletedOwner : null}>
        {children}
      </DeletedOwnerContext>
    </FamilyContext>
  );
}
