import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLicenseParagraphs } from '@/assets/licenses';
import { AppText } from '@/components/atomic/AppText';
import { ListCard } from '@/components/molecules/ListRow';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import type { ScreenProps } from '@/screens/routes';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactNode {
  const { t } = useTranslation();
  const { library } = route.params;

  return (
    <ScreenTemplate title={t('settings.licenses.license')}>
      <ListCard title={library.id} description={library.license} />
      {getLicenseParagraphs(library).map((paragraph, index) => (
        <AppText key={index} variant='bodyMedium'>
          {paragraph}
        </AppText>
      ))}
    </ScreenTemplate>
  );
}
