import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import { layout } from '@/styles/layout';

import { ProductPicture } from './ProductPicture';

/** With the line limits, keeps the first warning inside the initial viewport. */
export const MAX_HEADER_FONT_SCALE = 1.4;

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
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row gap='md'>
      <ProductPicture records={records} size={width / fontScale < 360 ? 56 : 84} />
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
