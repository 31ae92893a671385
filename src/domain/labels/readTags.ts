import { getDefiniteContents, replaceReasons } from '@/domain/foods/foodContents';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { FoodContents } from '@/domain/foods/types';

import { isCommonAllergenFood } from './labelTerms';
import { readLabelText, type TextReading } from './readLabelText';

export interface TagReading {
  /** The tag without its language prefix and hyphens. */
  name: string;
  contentsList: FoodContents[];
}

const TAG_PATTERN = /^(?:([a-z]{2,3}):)?([^]*)$/;
/** The server's tag for tree nuts. In text, "nuts" can also be peanuts. */
const TREE_NUTS_TAG = 'en:nuts';
/** Categories that the server adds to an ingredient: rice flour also has the tag `en:flour`. */
const CATEGORY_TAGS = new Set(
  ['flour', 'cereal-flour', 'semolina', 'bran', 'malt', 'dough', 'pasta', 'noodle', 'nut'].map(
    name => `en:${name}`
  )
);

function parseTag(tag: string): { language: string; name: string } {
  const [, language = '', name = ''] = TAG_PATTERN.exec(tag) ?? [];
  return { language, name: name.replace(/-/g, ' ') };
}

/** Reads allergen or trace tags. Contributors can enter any text, in any language. */
export function readAllergenTags(tags: string[]): TagReading[] {
  return [...new Set(tags)].map(tag => {
    const { language, name } = parseTag(tag === TREE_NUTS_TAG ? 'en:tree-nuts' : tag);
    const contentsList = readLabelText(name, language).foods.map(({ contents, uncertainty }) =>
      uncertainty ? replaceReasons(contents, 'nearMiss') : contents
    );
    return { name, contentsList };
  });
}

/** Reduces the tag of a group to the group itself when one of `texts` lists a member of it. */
export function removeNamedGroups(tags: TagReading[], texts: TextReading[]): TagReading[] {
  const ingredients = texts
    .filter(text => text.status === 'read')
    .flatMap(text => text.foods)
    .filter(food => !food.warningSpan && !food.uncertainty);
  const hasNamedMember = (contents: FoodContents): boolean =>
    [...contents].some(
      ([key, reason]) =>
        reason === 'generalTerm' &&
        isCommonAllergenFood(key) &&
        ingredients.some(food => food.contents.get(key) === 'ingredient')
    );
  return tags.map(({ name, contentsList }) => ({
    name,
    contentsList: contentsList.map(contents =>
      hasNamedMember(contents) ? getDefiniteContents(contents) : contents
    ),
  }));
}

/** Reads the English ingredient tags. A group among them is a category, not a general term. */
export function readIngredientTags(tags: string[]): TagReading[] {
  return tags
    .filter(tag => tag.startsWith('en:') && !CATEGORY_TAGS.has(tag))
    .map(tag => {
      const { name } = parseTag(tag);
      const { matches } = matchFoods(name);
      return { name, contentsList: matches.map(match => getDefiniteContents(match.contents)) };
    });
}
