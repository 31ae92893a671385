import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/atomic/AppIcon';
import { Grid } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { MainHomeTile } from '@/components/molecules/HomeTile';
import { useAppTheme } from '@/hooks/useAppTheme';

const MAIN_PICTURE_SIZE = 40;

export function MainTiles({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <Grid gap='md'>
      <MainHomeTile
        picture={<Picture name='swap' size={MAIN_PICTURE_SIZE} />}
        title={t('home.tools.swap')}
        onPress={() => navigation.navigate('SwapInput', { childId })}
      />
      <MainHomeTile
        picture={<AppIcon name='barcode-scan' color={colors.primary} size={MAIN_PICTURE_SIZE} />}
        title={t('home.tools.scanner')}
        onPress={() => navigation.navigate('Scanner', { childId })}
      />
    </Grid>
  );
}
