import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useServices } from '@/hooks/useServices';
import { layout } from '@/styles/layout';

interface FailureScreenProps {
  kind: 'startup' | 'crash';
  onRetry: () => void;
}

/** Renders without the store and the navigator, either of which may be what failed. */
export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <EmptyState
          picture='error'
          title={t(`failure.${kind}.title`)}
          description={t(`failure.${kind}.description`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </ScreenFrame>
  );
}
