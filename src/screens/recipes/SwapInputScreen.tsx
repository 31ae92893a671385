import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Column } from '@/components/atomic/Layout';
import { TextField } from '@/components/molecules/fields/TextField';
import { PhotoTextButtons } from '@/components/organisms/photos/PhotoTextButtons';
import {
  ImportStatusCard,
  type ImportStatus,
} from '@/components/organisms/recipes/ImportStatusCard';
import { SavedCopyNotice } from '@/components/organisms/recipes/SavedCopyNotice';
import { SwapChildrenField } from '@/components/organisms/recipes/SwapChildrenField';
import { SwapSourceField } from '@/components/organisms/recipes/SwapSourceField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { appendRecognizedText } from '@/domain/photos/appendRecognizedText';
import { assignOwner } from '@/domain/recipes/checking/swapForFamily';
import { findSizeProblem } from '@/domain/recipes/parsing/recipeLimits';
import { isLinkText, parseRecipeLink } from '@/domain/recipes/parsing/recipeLink';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfiles } from '@/hooks/useFamily';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import { createSwapFormSchema, type SwapRequest } from '@/schemas/forms/recipeForm';
import type { ScreenProps } from '@/screens/routes';
import { importRecipe, type RecipeContent } from '@/store/recipes/importRecipe';

const TEXT_AREA_HEIGHT = 128;
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

const swapFormSchema = createSwapFormSchema({ findSizeProblem, isLinkText, parseRecipeLink });

function findLink(text: string): string | null {
  return isLinkText(text) ? parseRecipeLink(text) : null;
}

export function SwapInputScreen({ navigation, route }: ScreenProps<'SwapInput'>): ReactNode {
  const { t } = useTranslation();
  const { clipboard, idGenerator } = useServices();
  const profiles = useChildProfiles();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [importStatus, setImportStatus] = useState<ImportStatus | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { childId, sharedText = '' } = route.params;
  const siblingIdsByChild = useSetting('swapSiblingIds');
  const updateSettings = useUpdateSettings();
  // Another device can delete a selected child at any time.
  const filterExistingIds = (childIds: string[]): string[] =>
    childIds.filter(id => profiles.some(({ child }) => child.id === id));
  const sharedLink = findLink(sharedText);
  const form = useZodForm(swapFormSchema, {
    childIds: filterExistingIds([childId, ...(siblingIdsByChild[childId] ?? [])]),
    link: sharedLink ?? '',
    text: sharedLink ? '' : sharedText,
    source: 'text',
  });

  const pasteAction = useAsyncAction('pasteRecipe', async () => {
    const text = (await clipboard.readText()).trim();
    const link = findLink(text);
    if (text === '') {
      showSnackbar({ text: t('recipes.input.emptyClipboard') });
    } else if (link) {
      form.setValue('link', link, SET_VALUE_OPTIONS);
    } else {
      form.setValue('text', `${form.getValues('text')}\n${text}`.trim(), SET_VALUE_OPTIONS);
    }
  });

  async function fetchContent(recipeId: string, url: string): Promise<RecipeContent | null> {
    setImportStatus('fetching');
    const result = await dispatch(importRecipe(recipeId, url)).finally(() => setImportStatus(null));
    if (result.status !== 'imported') {
      setImportStatus(result.status);
      setFailedUrl(url);
      return null;
    }
    return result.content;
  }

  async function findSwaps(request: SwapRequest): Promise<void> {
    Keyboard.dismiss();
    setImportStatus(null);
    setFailedUrl(null);
    const id = idGenerator.createId();
    const content =
      'url' in request
        ? await fetchContent(id, request.url)
        : { title: '', rawText: request.text, sourceUrl: null, photoNames: [] };

    // During a fetch the screen can lose focus, and the parent can change who is eating.
    if (content && navigation.isFocused() && (await form.trigger('childIds'))) {
      const selection = assignOwner(filterExistingIds(form.getValues('childIds')), childId);
      if (selection.childId === childId) {
        updateSettings({
          swapSiblingIds: { ...siblingIdsByChild, [childId]: selection.siblingIds },
        });
      }
      navigation.navigate('SwapResult', {
        id,
        ...selection,
        ...content,
        choices: {},
        lineClasses: {},
        notes: '',
      });
    }
  }

  return (
    <FormTemplate
      title={t('recipes.tile.title')}
      form={form}
      submitLabel={t('recipes.input.submit')}
      onSubmit={findSwaps}
      // With siblings, the parent first confirms who is eating.
      shouldSubmitOnMount={sharedLink !== null && profiles.length === 1}
    >
      <SwapChildrenField control={form.control} />
      <Column gap='md'>
        <TextField
          control={form.control}
          name='link'
          label={t('recipes.input.link')}
          inputMode='url'
          autoCapitalize='none'
          autoCorrect={false}
        />
        {importStatus && <ImportStatusCard status={importStatus} />}
        {failedUrl !== null && (
          <SavedCopyNotice
            sourceUrl={failedUrl}
            onOpen={params => navigation.navigate('SavedRecipe', params)}
          />
        )}
        <SwapSourceField form={form} />
        <TextField
          control={form.control}
          name='text'
          label={t('recipes.input.text')}
          hint={t('recipes.input.textHint')}
          multiline
          minHeight={TEXT_AREA_HEIGHT}
        />
        <ActionButton
          variant='tonal'
          icon='content-paste'
          label={t('recipes.input.paste')}
          onPress={pasteAction.run}
        />

        <PhotoTextButtons
          onRecognize={text =>
            form.setValue(
              'text',
              appendRecognizedText(form.getValues('text'), text),
              SET_VALUE_OPTIONS
            )
          }
        />
      </Column>
    </FormTemplate>
  );
}
