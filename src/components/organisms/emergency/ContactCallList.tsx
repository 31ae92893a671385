import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { Section } from '@/components/molecules/Section';
import { useAppTheme } from '@/hooks/useAppTheme';
import { joinDetails } from '@/presenters/formatters';
import type { Contact } from '@/schemas/actionPlan';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';

import { getLargeTextProps } from './largeText';
import { PhoneCall } from './PhoneCall';

interface ContactCallListProps {
  contacts: Contact[] | undefined;
  isLarge?: boolean;
}

/** Renders nothing without `contacts`. */
export function ContactCallList({ contacts = [], isLarge }: ContactCallListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (contacts.length === 0) {
    return null;
  }

  return (
    <Section title={t('emergency.contacts.title')}>
      {contacts.map(({ id, name, role, phone }) => (
        <PhoneCall key={id} phone={phone}>
          {startCall => (
            <ToneCard
              aria-label={t('emergency.call.contact', { name, details: joinDetails(role, phone) })}
              onPress={startCall}
            >
              <Row gap='md'>
                <View style={layout.fill}>
                  <AppText variant='titleMedium' {...getLargeTextProps('title', isLarge)}>
                    {name}
                  </AppText>
                  <Caption {...getLargeTextProps('body', isLarge)}>
                    {joinDetails(role, phone)}
                  </Caption>
                </View>
                <View style={[styles.callBadge, { backgroundColor: colors.primary }]}>
                  <AppIcon name='phone' color={colors.onPrimary} />
                </View>
              </Row>
            </ToneCard>
          )}
        </PhoneCall>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  callBadge: { borderRadius: radius.pill, padding: spacing.md },
});
