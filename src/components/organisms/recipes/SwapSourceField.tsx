import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import type { SwapFormValues, SwapRequest } from '@/schemas/forms/recipeForm';
import { layout } from '@/styles/layout';

const SOURCES = ['link', 'text'] as const;

interface SwapSourceFieldProps {
  form: UseFormReturn<SwapFormValues, unknown, SwapRequest>;
}

/** Separates the link from the text. When both are filled in, it selects the last one edited. */
export function SwapSourceField({ form: { control, setValue } }: SwapSourceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [link, text, source] = useWatch({ control, name: ['link', 'text', 'source'] });

  useEffect(() => setValue('source', 'link'), [link, setValue]);
  useEffect(() => setValue('source', 'text'), [text, setValue]);

  if (link.trim() === '' || text.trim() === '') {
    return (
      <Row gap='md'>
        <Divider style={layout.fill} />
        <Caption>{t('recipes.input.or')}</Caption>
        <Divider style={layout.fill} />
      </Row>
    );
  }
  return (
    <ChoiceChips
      label={t('recipes.input.source')}
      options={SOURCES.map(value => ({ value, label: t(`recipes.input.sources.${value}`) }))}
      value={source}
      onChange={value => setValue('source', value)}
    />
  );
}
