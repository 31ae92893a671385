import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { layout } from '@/styles/layout';

import { ProductPicture } from './ProductPicture';

/** With the line limits, keeps the first warning inside the initial viewport. */
export const MAX_HEADER_FONT_SCALE = 1.4;

const MIN_LARGE_PICTURE_WINDOW_WIDTH = 360;

interface ProductHeaderProps {
  name: string;
  description: string;
  records: LabelRecord[];
  children?: ReactNode;
}

export function ProductHeader({
  name,
  description,
  records,
  children,
}: ProductHeaderProps): ReactNode {
  const isNarrow = useIsNarrowWindow(MIN_LARGE_PICTURE_WINDOW_WIDTH);
  return (
    <Row gap='md'>
      <ProductPicture records={records} size={isNarrow ? 56 : 84} />
      <View style={layout.fill}>
        <Heading
          variant='headlineSmall'
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {name}
        </Heading>
        <Caption numberOfLines={3} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {description}
        </Caption>
        {children}
      </View>
    </Row>
  );
}
