import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredLineSchema } from './fields';
import { familySubstituteSchema, SUBSTITUTE_AMOUNTS } from '../recipe';

export type RecipeSizeProblem = 'tooManyCharacters' | 'tooManyLines';

/** The domain functions that validation needs. Schemas cannot import them. */
interface RecipeInputRules {
  findSizeProblem: (text: string) => RecipeSizeProblem | null;
  isLinkText: (text: string) => boolean;
  parseRecipeLink: (text: string) => string | null;
}

const swapFieldsSchema = z.object({
  childIds: z.array(z.string()).min(1, { error: () => t('recipes.input.noChildren') }),
  link: z.string().trim(),
  text: z.string().trim(),
  /** The field that applies when both `link` and `text` are filled in. */
  source: z.enum(['link', 'text']),
});

export type SwapFormValues = z.input<typeof swapFieldsSchema>;

export type SwapRequest = { childIds: string[] } & ({ url: string } | { text: string });

function findTextError(
  text: string,
  findSizeProblem: RecipeInputRules['findSizeProblem']
): string | null {
  const problem = text === '' ? 'empty' : findSizeProblem(text);
  return problem && t(`recipes.input.${problem}`);
}

export function createSwapFormSchema(
  rules: RecipeInputRules
): z.ZodType<SwapRequest, SwapFormValues> {
  return swapFieldsSchema.transform(({ childIds, link, text, source }, context) => {
    const fieldName = link !== '' && (text === '' || source === 'link') ? 'link' : 'text';
    const rejectField = (message: string): never => {
      context.addIssue({ code: 'custom', path: [fieldName], message });
      return z.NEVER;
    };

    if (fieldName === 'link' || rules.isLinkText(text)) {
      const url = rules.parseRecipeLink(fieldName === 'link' ? link : text);
      return url ? { childIds, url } : rejectField(t('recipes.input.invalidLink'));
    }
    const error = findTextError(text, rules.findSizeProblem);
    return error ? rejectField(error) : { childIds, text };
  });
}

export interface RecipeFormValues {
  title: string;
  childIds: string[];
  photoNames: string[];
  rawText: string;
  notes: string;
}

export function createRecipeFormSchema(
  findSizeProblem: RecipeInputRules['findSizeProblem']
): z.ZodType<RecipeFormValues, RecipeFormValues> {
  return z.object({
    title: createRequiredLineSchema(() => t('recipes.editor.nameRequired')),
    childIds: swapFieldsSchema.shape.childIds,
    photoNames: z.array(z.string()),
    notes: z.string().trim(),
    rawText: z
      .string()
      .trim()
      .superRefine((text, context) => {
        const error = findTextError(text, findSizeProblem);
        if (error) {
          context.addIssue(error);
        }
      }),
  });
}

export const substituteFormSchema = z.object({
  name: createRequiredLineSchema(() => t('recipes.substitute.nameRequired')),
  ingredientsText: z
    .string()
    .trim()
    .min(1, { error: () => t('recipes.substitute.ingredientsRequired') }),
  amount: z.enum(SUBSTITUTE_AMOUNTS),
  scannedProduct: familySubstituteSchema.shape.scannedProduct,
});

export type SubstituteFormValues = z.infer<typeof substituteFormSchema>;
