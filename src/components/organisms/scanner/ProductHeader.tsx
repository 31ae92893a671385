import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Row } from '@/components/atomic/Layout';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/presenters/formatters';
import { formatProductName } from '@/presenters/scannerText';
import type { Scan } from '@/schemas/scan';
import { layout } from '@/styles/layout';

export function ProductHeader({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const time = useDateFormatter().formatRelativeTime(scan.scannedAt, useNow());
  return (
    <Row gap='md'>
      <IconBadge icon='package-variant-closed' tone='neutral' size={56} />
      <View style={layout.fill}>
        {/* The line limits keep the warnings below inside the initial viewport. */}
        <Heading variant='headlineSmall' numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {formatProductName(scan)}
        </Heading>
        <Caption>{joinDetails(scan.brand, t('scanner.result.scanned', { time }))}</Caption>
      </View>
    </Row>
  );
}
