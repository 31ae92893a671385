import { getFixedT, t } from 'i18next';

import { sortBySeverity, type ChildProfile } from '@/domain/children/childProfile';
import { getSectionAllergies, needsAnaphylaxisSteps } from '@/domain/emergency/planSections';
import { findSuggestedAllergies, getCarerRules } from '@/domain/handover/carerRules';
import { groupForChefCard } from '@/domain/handover/chefCard';
import { getAvailableDevices } from '@/domain/medicines/deviceStock';
import type { Allergen } from '@/schemas/allergenKeys';
import type { ChefCardLanguage } from '@/schemas/languages';
import { handover } from '@/translations/en/handover';

import { formatAllergenDescription } from './catalogText';
import { formatAllergyClass, formatDrugName, type PlanSource } from './emergencyText';
import { translateAllergen, type FoodText } from './foodTranslation';
import { formatAllergen, formatAllergenList } from './formatters';

export interface ChefCardText {
  groups: { headline: string; introduction: string; foods: FoodText[] }[];
  /** Says that the allergy list may be incomplete, or is empty. */
  notice: string;
  requests: string[];
}

/** Every language gives the same groups, foods and requests in the same order. */
export function formatChefCard(
  { child, allergies, isAllergyListIncomplete }: ChildProfile,
  language: ChefCardLanguage
): ChefCardText {
  const translate = getFixedT(language);
  const groups = groupForChefCard(allergies).map(group => {
    const foods = group.allergens.flatMap(allergen => translateAllergen(allergen, language));
    return {
      headline: translate(`chefCard.headlines.${group.category}`, { name: child.name }),
      introduction: translate(`chefCard.introductions.${group.category}`),
      foods: [...new Map(foods.map(food => [food.key ?? food.name, food])).values()],
    };
  });
  return {
    groups,
    notice: isAllergyListIncomplete ? translate('chefCard.incomplete') : '',
    requests: Object.values(translate('chefCard.requests', { returnObjects: true })),
  };
}

function hasFixedHiddenNames(key: string): key is keyof typeof handover.hiddenNames {
  return Object.hasOwn(handover.hiddenNames, key);
}

/** Lists other names of `allergen` and foods that can hide it: from the catalog, `count` of each. */
export function formatHiddenNames(allergen: Allergen, count: number): string {
  if (hasFixedHiddenNames(allergen.allergenKey)) {
    return t(`handover.hiddenNames.${allergen.allergenKey}`);
  }
  const { otherNames, hiddenSources } = formatAllergenDescription(allergen);
  return [...otherNames.slice(0, count), ...hiddenSources.slice(0, count)].join(', ');
}

/** Returns an empty string unless `suggestedFoods` contain one of the allergens of `profile`. */
export function formatSuggestionWarning(suggestedFoods: string, profile: ChildProfile): string {
  const allergies = findSuggestedAllergies(suggestedFoods, profile.allergies);
  return allergies.length > 0
    ? t('handover.suggestionWarning', { foods: formatAllergenList(allergies) })
    : '';
}

/** Agrees with the plan, which says to give adrenaline also when no usable device is recorded. */
function getAdviceKey(source: PlanSource): 'withDevice' | 'unknownDevice' | 'withoutDevice' {
  if (getAvailableDevices(source.medicines ?? []).length > 0) {
    return 'withDevice';
  }
  return needsAnaphylaxisSteps(source) ? 'unknownDevice' : 'withoutDevice';
}

/** Leaves out tolerated forms, which a host cannot judge. */
export function formatPartyMessage(source: PlanSource): string {
  const { profile, plan, contacts = [], emergencyNumber: number } = source;
  const { name } = profile.child;
  const drug = formatDrugName(plan.template);
  const { mayContainRule } = getCarerRules(plan);
  const [contact] = contacts;
  const paragraphs = [
    [
      t('handover.party.introduction', { name }),
      ...sortBySeverity(profile.allergies).map(allergy =>
        t('handover.party.food', {
          food: formatAllergen(allergy),
          details: formatAllergyClass(allergy, 'en'),
        })
      ),
      profile.isAllergyListIncomplete && t('plan.document.incomplete'),
    ],
    [
      `${t('handover.party.labels')} ${t(`handover.mayContainRules.${mayContainRule}.text`)}`,
      plan.suggestedFoods &&
        t('handover.party.suggestedFoods', { name, foods: plan.suggestedFoods }),
      formatSuggestionWarning(plan.suggestedFoods, profile),
    ],
    [
      t(`handover.party.${getAdviceKey(source)}`, { name, drug, number }),
      getSectionAllergies('fpiesSevere', profile).length > 0 &&
        t('handover.party.fpies', { name, number }),
      contact && t('handover.party.contact', { name: contact.name, phone: contact.phone }),
    ],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}
