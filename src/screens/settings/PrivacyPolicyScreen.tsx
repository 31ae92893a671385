import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { PRIVACY_POLICY } from '@/translations/en/privacyPolicy';

export function PrivacyPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const { summary, revisionNote, sections } = PRIVACY_POLICY;

  return (
    <ScreenTemplate title={t('settings.privacyPolicy')}>
      <StatusCard
        tone='primary'
        icon='lock-outline'
        title={t('settings.privacyHint')}
        description={summary}
      />
      {sections.map(({ title, items, paragraphs }) => (
        <Section key={title} title={title}>
          <Column gap='md'>
            {items && (
              <ListGroup>
                {items.map(item => (
                  <ListRow key={item.title} {...item} />
                ))}
              </ListGroup>
            )}
            {paragraphs.map(paragraph => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Column>
        </Section>
      ))}
      <Caption>{revisionNote}</Caption>
    </ScreenTemplate>
  );
}
