import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Grid } from '@/components/atomic/Layout';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { ChildSummary } from '@/components/organisms/children/ChildSummary';
import { SwapTile } from '@/components/organisms/recipes/RecipeTiles';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useActiveChildProfile } from '@/hooks/useFamily';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/screens/routes';
import { spacing } from '@/styles/spacing';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveChildProfile();
  const updateSettings = useUpdateSettings();
  if (!profile) {
    return null;
  }
  const childId = profile.child.id;

  return (
    <ScreenTemplate
      title={
        <View style={styles.childSelector}>
          <ChildSelector
            selectedChildId={childId}
            onSelectChild={activeChildId => updateSettings({ activeChildId })}
          >
            <IconAction
              icon='plus'
              label={t('children.addTitle')}
              onPress={() => navigation.navigate('AddChild')}
            />
          </ChildSelector>
        </View>
      }
      actions={
        <IconAction
          icon='cog-outline'
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ChildSummary profile={profile} />
      <Grid>
        <SwapTile childId={childId} />
      </Grid>
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  childSelector: { flex: 1, paddingLeft: spacing.md },
});
