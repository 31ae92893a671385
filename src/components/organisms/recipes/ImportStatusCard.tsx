import { t } from 'i18next';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ScrollToViewContext, type ViewInstance } from '@/hooks/useScrollOnFocus';
import { joinDetails } from '@/presenters/formatters';
import type { ImportFailure } from '@/store/recipes/importRecipe';

export type ImportStatus = ImportFailure | 'fetching';

function formatStatus(status: ImportStatus): { title: string; description?: string } {
  switch (status) {
    case 'fetching':
      return { title: t('recipes.input.fetching') };
    case 'offline':
      return { title: t('recipes.importFailure.fetchFailed') };
    case 'failed':
    case 'timeout':
    case 'refused':
    case 'notFound':
      return {
        title: t(`recipes.importFailure.${status}`),
        description: t('recipes.importFailure.fetchFailed'),
      };
    case 'noRecipe':
    case 'truncated':
    case 'tooComplex':
    case 'tooLarge':
    case 'recipeTooLong':
      return {
        title: t(`recipes.importFailure.${status}`),
        description: t('recipes.importFailure.pasteInstead'),
      };
  }
}

export function ImportStatusCard({ status }: { status: ImportStatus }): ReactNode {
  const { title, description } = formatStatus(status);
  useAnnouncement(joinDetails(title, description));
  const scrollToView = use(ScrollToViewContext);
  const containerRef = useRef<ViewInstance>(null);

  // On a small screen the card can be outside the visible part of the form.
  useEffect(() => {
    if (status !== 'fetching' && containerRef.current) {
      scrollToView?.(containerRef.current);
    }
  }, [scrollToView, status]);

  return (
    <View ref={containerRef}>
      <StatusCard
        tone='info'
        icon={status === 'fetching' ? 'cloud-download-outline' : 'link-variant-off'}
        title={title}
        description={description}
      />
    </View>
  );
}
