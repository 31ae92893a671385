import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { SAMPLE_SITE_URL } from '../../../dev/fixtures/recipePages';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

export const PANCAKES_URL = `${SAMPLE_SITE_URL}/banana-pancakes`;

export const OFFLINE_MESSAGE = "Can't fetch link offline; paste the ingredients instead.";

export const ADA_WITH_MILK_ALLERGY = [buildChild('Ada'), buildAllergy('ada', 'milk')];

export async function openSwapInput(changes: RecordChange[] = ADA_WITH_MILK_ALLERGY) {
  const services = await renderApp(changes);
  await pressButton(/^Swap a recipe/);
  return services;
}

export async function submitField(label: 'Recipe' | 'Paste link', text: string) {
  await fillField(label, text);
  await pressButton('Find swaps');
}

export async function swapText(text: string, changes?: RecordChange[]) {
  const services = await openSwapInput(changes);
  await submitField('Recipe', text);
  await screen.findByRole('button', { name: 'Copy adapted recipe' });
  return services;
}

export async function saveRecipe() {
  await pressButton('Save recipe');
  await screen.findByRole('button', { name: 'Delete recipe' });
}

export async function openSavedRecipe(name: RegExp) {
  await pressButton(/^Saved recipes/);
  await pressButton(name);
  await screen.findByRole('button', { name: 'Delete recipe' });
}

export async function copyAdaptedRecipe(services: FakeServices) {
  await pressButton('Copy adapted recipe');
  await screen.findByText('Adapted recipe copied');
  return services.clipboard.readText();
}
