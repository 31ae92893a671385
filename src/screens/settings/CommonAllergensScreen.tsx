import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { Picture } from '@/components/atomic/Picture';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';
import type { ScreenProps } from '@/screens/routes';

export function CommonAllergensScreen({ navigation }: ScreenProps<'CommonAllergens'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenTemplate title={t('settings.commonAllergens')}>
      <AppText isSecondary>{t('settings.commonAllergensIntro')}</AppText>
      <ListGroup>
        {COMMON_ALLERGEN_KEYS.map(allergenKey => (
          <ListRow
            key={allergenKey}
            title={t(`allergens.${allergenKey}`)}
            leading={<Picture name={allergenKey} backdrop='sand' />}
            onPress={() => navigation.navigate('AllergenReference', { allergenKey })}
          />
        ))}
      </ListGroup>
    </ScreenTemplate>
  );
}
