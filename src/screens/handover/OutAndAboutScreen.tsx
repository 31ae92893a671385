import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { Picture } from '@/components/atomic/Picture';
import { ListCard } from '@/components/molecules/ListRow';
import { AllergyChips } from '@/components/organisms/children/AllergyChips';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useChildProfile } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';

const TOOLS = [
  { routeName: 'CarerSheet', textKey: 'sheet', picture: 'carerSheet', backdrop: 'sand' },
  { routeName: 'PartyMessage', textKey: 'party', picture: 'partyMessage', backdrop: 'lilac' },
  { routeName: 'ChefCard', textKey: 'chefCard', picture: 'chefCard', backdrop: 'mint' },
  {
    routeName: 'TranslatedPlan',
    textKey: 'translatedPlan',
    picture: 'translatedPlan',
    backdrop: 'sky',
  },
] as const;

export function OutAndAboutScreen({ navigation, route }: ScreenProps<'OutAndAbout'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const { name } = profile.child;

  return (
    <ScreenTemplate title={t('handover.title', { name })}>
      <AllergyChips allergies={profile.allergies} />
      <IncompleteAllergiesNotice profiles={[profile]} />
      {TOOLS.map(({ routeName, textKey, picture, backdrop }) => (
        <ListCard
          key={routeName}
          title={t(`handover.${textKey}.title`)}
          description={t(`handover.${textKey}.summary`)}
          leading={<Picture name={picture} size={64} backdrop={backdrop} backdropShape='square' />}
          onPress={() => navigation.navigate(routeName, { childId })}
        />
      ))}
      <Caption>{t('handover.description', { name })}</Caption>
    </ScreenTemplate>
  );
}
