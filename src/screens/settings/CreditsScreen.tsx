import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard, ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/screens/routes';

const CREDIT_SECTIONS = [
  {
    name: 'plan',
    credits: [
      { key: 'aap', icon: 'web', url: 'https://www.aap.org' },
      { key: 'fare', icon: 'web', url: 'https://www.foodallergy.org' },
      { key: 'foodAllergyCanada', icon: 'web', url: 'https://foodallergycanada.ca' },
      { key: 'bsaci', icon: 'web', url: 'https://www.bsaci.org' },
      { key: 'ascia', icon: 'web', url: 'https://www.allergy.org.au' },
    ],
  },
  {
    name: 'data',
    credits: [
      { key: 'products', icon: 'barcode', url: 'https://world.openfoodfacts.org/terms-of-use' },
      { key: 'emergencyNumbers', icon: 'ambulance', url: 'https://source.android.com' },
      { key: 'phoneFormats', icon: 'dialpad', url: 'https://github.com/google/libphonenumber' },
    ],
  },
  {
    name: 'design',
    credits: [
      {
        key: 'pictures',
        icon: 'image-outline',
        url: 'https://github.com/microsoft/fluentui-emoji',
      },
      { key: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/library/mdi/' },
      {
        key: 'headingFont',
        icon: 'format-font',
        url: 'https://github.com/cyrealtype/Lora-Cyrillic',
      },
      { key: 'bodyFont', icon: 'format-font', url: 'https://github.com/erikdkennedy/figtree' },
    ],
  },
] as const;

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const openUrlAction = useAsyncAction('openCreditUrl', (url: string) => systemUi.openUrl(url));

  return (
    <ScreenTemplate title={t('settings.credits.title')}>
      {CREDIT_SECTIONS.map(({ name, credits }) => (
        <Section
          key={name}
          title={t(`settings.credits.sections.${name}.title`)}
          description={t(`settings.credits.sections.${name}.description`)}
        >
          <ListGroup>
            {credits.map(({ key, icon, url }) => (
              <ListRow
                key={key}
                title={t(`settings.credits.items.${key}.title`)}
                description={t(`settings.credits.items.${key}.description`)}
                leading={<IconBadge icon={icon} />}
                onPress={() => openUrlAction.run(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Section title={t('settings.credits.software')}>
        <ListCard
          title={t('settings.licenses.title')}
          description={t('settings.licenses.hint')}
          leading={<IconBadge icon='code-braces' />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Section>
    </ScreenTemplate>
  );
}
