import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WrapRow } from '@/components/atomic/Layout';
import { HomeTile } from '@/components/molecules/HomeTile';
import { getRecentScanCutoff } from '@/domain/scanner/retryRules';
import { useActivePlans } from '@/hooks/oit/useActivePlans';
import { useNow } from '@/hooks/useNow';
import { useRecordCount } from '@/hooks/useRecords';
import { joinDetails } from '@/presenters/formatters';
import { spacing } from '@/styles/spacing';

interface ToolTilesProps {
  childId: string;
}

function ScanHistoryTile({ childId }: ToolTilesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useRecordCount({
    recordType: 'scan',
    childId,
    minSortKey: getRecentScanCutoff(useNow()),
    fieldValues: { status: 'pending' },
  }).data;

  return (
    <HomeTile
      picture='scans'
      backdrop='sky'
      title={t('home.tools.scans')}
      note={pendingCount ? t('scanner.history.waiting', { count: pendingCount }) : undefined}
      onPress={() => navigation.navigate('ScanHistory', { childId })}
    />
  );
}

/** Opens the child's only active plan, or else the list of plans. */
function OitTile({ childId }: ToolTilesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: plans = [] } = useActivePlans();
  const childPlans = plans.filter(plan => plan.childId === childId);
  const onlyPlan = childPlans.length === 1 ? childPlans[0] : undefined;

  return (
    <HomeTile
      picture='oit'
      backdrop='mint'
      title={t('home.tools.oit')}
      aria-label={joinDetails(t('home.tools.oitLabel'), ...childPlans.map(plan => plan.food))}
      onPress={() =>
        onlyPlan
          ? navigation.navigate('OitPlan', { childId, planId: onlyPlan.id })
          : navigation.navigate('OitPlans', { childId })
      }
    />
  );
}

export function ToolTiles({ childId }: ToolTilesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <WrapRow gap='none' style={styles.grid}>
      <HomeTile
        picture='recipes'
        backdrop='sand'
        title={t('home.tools.recipes')}
        aria-label={t('home.tools.recipesLabel')}
        onPress={() => navigation.navigate('SavedRecipes', { childId })}
      />
      <HomeTile
        picture='products'
        backdrop='sand'
        title={t('home.tools.products')}
        onPress={() => navigation.navigate('OurFoods', { childId })}
      />
      <ScanHistoryTile childId={childId} />
      <HomeTile
        picture='handover'
        backdrop='lilac'
        title={t('home.tools.handover')}
        onPress={() => navigation.navigate('OutAndAbout', { childId })}
      />
      <HomeTile
        picture='diary'
        backdrop='lilac'
        title={t('home.tools.diary')}
        aria-label={t('home.tools.diaryLabel')}
        onPress={() => navigation.navigate('Diary', { childId })}
      />
      <HomeTile
        picture='trials'
        backdrop='mint'
        title={t('home.tools.trials')}
        onPress={() => navigation.navigate('FoodTrials', { childId })}
      />
      <OitTile childId={childId} />
      <HomeTile
        picture='medicines'
        backdrop='sky'
        title={t('home.tools.medicines')}
        onPress={() => navigation.navigate('Medicines', { childId })}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', rowGap: spacing.xs },
});
