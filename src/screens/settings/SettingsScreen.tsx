import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { DisclaimerList } from '@/components/molecules/DisclaimerList';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { EmergencyNumberRow } from '@/components/organisms/emergency/EmergencyNumberRow';
import { CaregiverNameRow } from '@/components/organisms/medicines/CaregiverNameRow';
import { SyncSettingsSection } from '@/components/organisms/sync/SyncSettingsSection';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { APPEARANCES } from '@/schemas/settings';
import type { ScreenProps } from '@/screens/routes';
import { layout } from '@/styles/layout';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const appearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();

  return (
    <ScreenTemplate title={t('common.settings')}>
      <SyncSettingsSection />
      <Section title={t('settings.reference')}>
        <ListGroup>
          <EmergencyNumberRow />
          <CaregiverNameRow />
          <ListRow
            title={t('settings.commonAllergens')}
            description={t('settings.commonAllergensHint')}
            leading={<IconBadge icon='book-search-outline' />}
            onPress={() => navigation.navigate('CommonAllergens')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <ChoiceChips
          label={t('settings.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onChange={value => updateSettings({ appearance: value })}
        />
      </Section>
      <Section title={t('settings.about')}>
        <DisclaimerList />
        <ListGroup>
          <ListRow
            title={t('settings.privacyPolicy')}
            description={t('settings.privacyHint')}
            leading={<IconBadge icon='lock-outline' />}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <ListRow
            title={t('settings.credits.title')}
            description={t('settings.credits.hint')}
            leading={<IconBadge icon='bookshelf' />}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
      </Section>
      <Caption style={layout.centeredText}>
        {t('settings.version', { version: deviceInfo.appVersion })}
      </Caption>
    </ScreenTemplate>
  );
}
