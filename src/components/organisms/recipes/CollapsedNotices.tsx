import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconName } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize, spacing } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

export interface NoticeTitle {
  tone: Tone;
  icon: IconName;
  title: string;
}

interface CollapsedNoticesProps {
  titles: NoticeTitle[];
  /** The whole notices. */
  children: ReactNode;
}

/** One card with the title of each notice in its own tone. A press replaces it with `children`. */
export function CollapsedNotices({ titles, children }: CollapsedNoticesProps): ReactNode {
  const { tones } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded) {
    return children;
  }
  return (
    <ToneCard
      tone={titles[0]?.tone}
      padding='none'
      gap='none'
      aria-expanded={false}
      onPress={() => setIsExpanded(true)}
      style={styles.card}
    >
      {titles.map(({ tone, icon, title }, index) => (
        <ToneCard key={title} tone={tone} padding='none' style={styles.notice}>
          <Row style={styles.row}>
            <AppIcon name={icon} color={tones[tone].icon} size={iconSize.small} />
            <AppText variant='labelLarge' style={layout.fill}>
              {title}
            </AppText>
            {index === titles.length - 1 && (
              <AppIcon name='chevron-down' color={tones[tone].text} size={iconSize.small} />
            )}
          </Row>
        </ToneCard>
      ))}
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  notice: { borderRadius: 0, flexGrow: 1, justifyContent: 'center' },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
