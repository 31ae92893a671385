import { hasType, type Term } from '@/domain/foods/findTerms';
import type { FoodKey } from '@/domain/foods/types';

import { hasAnyType, isSentenceBoundary } from './labelTerms';

/** The foods in the brackets or after the colon that follow an ingredient. */
export interface Sublist {
  foodKeys: FoodKey[];
  /** False for "(contains milk)" and "(including almonds)". */
  isExhaustive: boolean;
  hasUnknownPart: boolean;
  /** False for a list after a colon, whose end is not marked. */
  isBracket: boolean;
}

interface OpenList extends Sublist {
  /** The terms of the ingredient that the list follows. */
  headTerms: Term[];
}

const MAX_LIST_DEPTH = 6;
const MAX_HEAD_TERM_COUNT = 4;
const WORD_PATTERN = /^[a-z]/;

/** Words such as "with" and "as" continue an ingredient: "lecithin as emulsifier (soy)". */
function endsIngredient({ meaning, value }: Term, nextTerm: Term | undefined): boolean {
  if (meaning.type === 'comma') {
    return nextTerm?.meaning.type !== 'openBracket';
  }
  if (meaning.type !== 'delimiter') {
    return meaning.type === 'and' || meaning.type === 'or';
  }
  const isFootnoteMark =
    value === '*' && (nextTerm?.value === '*' || hasAnyType(nextTerm, ['number', 'openBracket']));
  return !WORD_PATTERN.test(value) && !isFootnoteMark;
}

/** In "chocolate: 20%, sugar", the colon introduces only an amount. */
function endsColonList(terms: Term[], index: number): boolean {
  return (
    isSentenceBoundary(terms[index]) ||
    (terms[index - 2]?.value === ':' && hasType(terms[index - 1], 'number'))
  );
}

/**
 * Returns the list of each ingredient that has one, by the offsets of the ingredient's terms. Foods
 * for which `isInWarning` is true are not part of a list.
 */
export function findSublists(
  terms: Term[],
  isInWarning: (term: Term) => boolean
): Map<number, Sublist> {
  const sublists = new Map<number, Sublist>();
  const openLists: OpenList[] = [];
  let headTerms: Term[] = [];

  function closeList(): OpenList | undefined {
    const list = openLists.pop();
    if (list && list.foodKeys.length > 0) {
      list.headTerms
        .slice(-MAX_HEAD_TERM_COUNT)
        .forEach(headTerm => sublists.set(headTerm.start, list));
    }
    return list;
  }

  function closeColonList(): void {
    if (openLists.at(-1)?.isBracket === false) {
      closeList();
    }
  }

  function openList(isBracket: boolean, nextTerm: Term | undefined): void {
    const isExhaustive = !hasType(nextTerm, 'delimiter');
    openLists.push({ headTerms, isBracket, isExhaustive, foodKeys: [], hasUnknownPart: false });
    if (openLists.length > MAX_LIST_DEPTH) {
      openLists.shift();
    }
    headTerms = [];
  }

  terms.forEach((term, index) => {
    const { meaning } = term;
    const { type } = meaning;
    if (type === 'neutral') {
      return;
    }
    const key = type === 'food' ? meaning.key : null;
    if (key && openLists.length > 0 && !isInWarning(term)) {
      openLists.forEach(list => list.foodKeys.push(key));
    } else if (type === 'unknown') {
      openLists.forEach(list => (list.hasUnknownPart = true));
    }

    if (key || type === 'product' || type === 'shape') {
      headTerms.push(term);
    } else if (type === 'openBracket') {
      openList(true, terms[index + 1]);
    } else if (term.value === ':') {
      closeColonList();
      openList(false, terms[index + 1]);
    } else if (type === 'closeBracket') {
      closeColonList();
      const list = closeList();
      // The ingredient continues after a bracket without foods: "chocolate (20%) (sugar, cocoa)".
      headTerms = list?.foodKeys.length === 0 ? list.headTerms : [];
    } else if (endsIngredient(term, terms[index + 1])) {
      headTerms = [];
      if (openLists.length > 0 && endsColonList(terms, index)) {
        closeColonList();
      }
    }
  });
  // A list whose bracket is never closed can be incomplete.
  openLists.forEach(list => (list.hasUnknownPart ||= list.isBracket));
  while (closeList()) {}
  return sublists;
}
