import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Column, Grid, Row } from '@/components/atomic/Layout';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { ChildSummary } from '@/components/organisms/children/ChildSummary';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { DiaryTile } from '@/components/organisms/diary/DiaryTile';
import { EmergencyPlanCard } from '@/components/organisms/emergency/EmergencyPlanCard';
import { MedicineBanners } from '@/components/organisms/medicines/MedicineBanners';
import { MedicinesTile } from '@/components/organisms/medicines/MedicinesTile';
import { OitTile } from '@/components/organisms/oit/OitTile';
import { SavedRecipesTile, SwapTile } from '@/components/organisms/recipes/RecipeTiles';
import { ExactAlarmDialog } from '@/components/organisms/reminders/ExactAlarmDialog';
import { ScanAlertBanners } from '@/components/organisms/scanner/ScanAlertBanners';
import { ScanTile, ScanHistoryTile } from '@/components/organisms/scanner/ScannerTiles';
import { SyncBanners } from '@/components/organisms/sync/SyncBanners';
import { SyncIndicator } from '@/components/organisms/sync/SyncIndicator';
import { TrialsTile } from '@/components/organisms/trials/TrialsTile';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useSharedRecipeNavigation } from '@/hooks/recipes/useSharedRecipeNavigation';
import { useReminderNavigation } from '@/hooks/reminders/useReminderNavigation';
import { useActiveChildProfile } from '@/hooks/useFamily';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/screens/routes';
import { spacing } from '@/styles/spacing';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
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
        <ScanAlertBanners />
        <MedicineBanners />
        <SyncBanners />
        <Grid gap='md'>
          <SwapTile childId={childId} />
          <ScanTile childId={childId} />
          <SavedRecipesTile childId={childId} />
          <ScanHistoryTile childId={childId} />
          <DiaryTile childId={childId} />
          <TrialsTile childId={childId} />
          <OitTile childId={childId} />
          <MedicinesTile childId={childId} />
        </Grid>
      </Column>
      <ExactAlarmDialog />
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  childSelector: { flex: 1, paddingLeft: spacing.md },
});
