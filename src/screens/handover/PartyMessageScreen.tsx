import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { QueryView } from '@/components/molecules/QueryView';
import { ContactPrompt } from '@/components/organisms/emergency/ContactPrompt';
import { PlanLoadNotice } from '@/components/organisms/emergency/PlanLoadNotice';
import { NoAllergiesNotice } from '@/components/organisms/handover/NoAllergiesNotice';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { formatPartyMessage } from '@/presenters/handoverText';
import type { ScreenProps } from '@/screens/routes';

export function PartyMessageScreen({ route }: ScreenProps<'PartyMessage'>): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { source, result } = usePlanSource(route.params.childId);
  const { profile } = source;
  const message = formatPartyMessage(source);
  const shareAction = useAsyncAction('sharePartyMessage', () => systemUi.shareText(message));
  const hasAllergies = profile.allergies.length > 0;

  return (
    <ScreenTemplate
      title={t('handover.party.childTitle', { name: profile.child.name })}
      footer={
        hasAllergies &&
        result.data !== undefined && (
          <ActionButton
            icon='send-outline'
            label={t('handover.party.share')}
            onPress={shareAction.run}
          />
        )
      }
    >
      {hasAllergies ? (
        <QueryView result={result}>
          {() => (
            <>
              <PlanLoadNotice childName={profile.child.name} result={result} />
              <ToneCard tone='lilac' padding='lg'>
                <AppText selectable>{message}</AppText>
              </ToneCard>
              <ContactPrompt child={profile.child} contacts={source.contacts} />
              <Caption>{t('handover.party.hint')}</Caption>
            </>
          )}
        </QueryView>
      ) : (
        <NoAllergiesNotice profile={profile} />
      )}
    </ScreenTemplate>
  );
}
