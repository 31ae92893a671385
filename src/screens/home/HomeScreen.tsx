import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Column, Row } from '@/components/atomic/Layout';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { ChildSummary } from '@/components/organisms/children/ChildSummary';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { DuplicateChildrenNotice } from '@/components/organisms/conflicts/DuplicateChildrenNotice';
import { DraftBanners } from '@/components/organisms/diary/DraftBanners';
import { EmergencyPlanCard } from '@/components/organisms/emergency/EmergencyPlanCard';
import { DeferredContent } from '@/components/organisms/home/DeferredContent';
import { HomeSections } from '@/components/organisms/home/HomeSections';
import { MainTiles } from '@/components/organisms/home/MainTiles';
import { SetupCard } from '@/components/organisms/home/SetupCard';
import { MedicineBanners } from '@/components/organisms/medicines/MedicineBanners';
import { ProductAlertBanners } from '@/components/organisms/products/ProductAlertBanners';
import { ExactAlarmDialog } from '@/components/organisms/reminders/ExactAlarmDialog';
import { ExpiryBackupPrompt } from '@/components/organisms/reminders/ExpiryBackupCard';
import { ScanAlertBanners } from '@/components/organisms/scanner/ScanAlertBanners';
import { SyncBanners } from '@/components/organisms/sync/SyncBanners';
import { SyncIndicator } from '@/components/organisms/sync/SyncIndicator';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useSharedRecipeNavigation } from '@/hooks/recipes/useSharedRecipeNavigation';
import { useReminderNavigation } from '@/hooks/reminders/useReminderNavigation';
import { useActiveChildProfile, useChildProfiles } from '@/hooks/useFamily';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/screens/routes';
import { spacing } from '@/styles/spacing';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const profiles = useChildProfiles();
  const profile = useActiveChildProfile();
  const updateSettings = useUpdateSettings();
  useReminderNavigation();
  useSharedRecipeNavigation();
  if (!profile) {
    return null;
  }
  const childId = profile.child.id;

  return (
    <ScreenTemplate
      title={
        <Row gap='none' style={styles.childSelector}>
          <ChildSelector
            selectedChildId={childId}
            onSelectChild={activeChildId => updateSettings({ activeChildId })}
          />
          <IconAction
            icon='plus'
            label={t('children.addTitle')}
            onPress={() => navigation.navigate('AddChild')}
          />
        </Row>
      }
      actions={
        <>
          <SyncIndicator />
          <IconAction
            icon='cog-outline'
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <Column gap='md'>
        <ChildSummary profile={profile} />
        <EmergencyPlanCard />
        <IncompleteAllergiesNotice profiles={[profile]} />
        {!profile.hasDuplicate && <DuplicateChildrenNotice profiles={profiles} />}
        <MainTiles childId={childId} />
        <DeferredContent>
          <DraftBanners />
          <ScanAlertBanners />
          <ProductAlertBanners />
          <MedicineBanners />
          <SyncBanners />
          <HomeSections childId={childId} />
          <ExpiryBackupPrompt childId={childId} />
          <SetupCard profile={profile} />
        </DeferredContent>
      </Column>
      <ExactAlarmDialog />
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  childSelector: { flex: 1, paddingLeft: spacing.md },
});
