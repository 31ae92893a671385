import type { ReactNode } from 'react';

import { AppIcon } from '@/components/atomic/AppIcon';
import { Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize } from '@/styles/spacing';

interface FieldMessageProps {
  error: string | undefined;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(error ?? null);

  if (error) {
    return (
      <Row gap='xs'>
        <AppIcon name='alert-circle' color={colors.error} size={iconSize.small} />
        <Caption role='alert' style={[layout.fill, { color: colors.error }]}>
          {error}
        </Caption>
      </Row>
    );
  }
  return hint ? <Caption variant='bodySmall'>{hint}</Caption> : null;
}
