import { normalizeLine } from '@/domain/amounts/normalizeLine';

import { parseRecipeText } from './parseRecipeText';

const MAX_LINK_TEXT_LENGTH = 2500;
/** A caption can quote an amount or two. With this many, the text is the recipe itself. */
const MIN_RECIPE_AMOUNT_COUNT = 3;
const HOST_NAME_PATTERN = /^(?:[\w-]+\.)+[a-z][a-z\d-]+$/i;
/** A word with a scheme, with "www." or with a host name and a path. "tsp.salt" has none. */
const LINK_WORD_PATTERN = /^[("'<“]?(?:[a-z]+:\/\/|www\.|(?:[a-z\d-]+\.)+[a-z]{2,}\/[a-z])/i;
const ENCLOSING_PUNCTUATION_PATTERN = /^[("'<“]|["'>”.,;!]+$/g;

/**
 * Resolves an http or https `reference`, and returns null for any other. The result is always
 * https, because iOS and Android block cleartext requests.
 */
export function toHttpsUrl(reference: string, baseUrl?: string): string | null {
  try {
    const { protocol, hostname, username, href } = new URL(reference, baseUrl);
    const isWebUrl = /^https?:$/.test(protocol) && HOST_NAME_PATTERN.test(hostname) && !username;
    return isWebUrl ? href.replace(/^http:/, 'https:') : null;
  } catch {
    return null;
  }
}

function findLinkWord(text: string): string | undefined {
  return normalizeLine(text)
    .split(' ')
    .find(word => LINK_WORD_PATTERN.test(word));
}

/** Returns true for a link with at most a caption, as opposed to a recipe that cites its source. */
export function isLinkText(text: string): boolean {
  const linkWord = text.length <= MAX_LINK_TEXT_LENGTH && findLinkWord(text);
  if (!linkWord) {
    return false;
  }
  const ingredients = parseRecipeText(text.replace(linkWord, '')).lines.filter(
    ({ ingredient, analysis }) => ingredient.amount && analysis.matches.length > 0
  );
  const isShortList =
    ingredients.length > 1 &&
    ingredients.every(({ analysis }) => analysis.isRecognized) &&
    /\n.*\n/.test(text.trim());
  return ingredients.length < MIN_RECIPE_AMOUNT_COUNT && !isShortList;
}

/** Returns the https URL of a link as people paste or type it, or null when it is not a web link. */
export function parseRecipeLink(text: string): string | null {
  const word = (findLinkWord(text) ?? normalizeLine(text)).replace(
    ENCLOSING_PUNCTUATION_PATTERN,
    ''
  );
  const link = word.includes('(') ? word : word.replace(/\)$/, '');
  if (link.length > MAX_LINK_TEXT_LENGTH || link.includes(' ')) {
    return null;
  }
  return toHttpsUrl(/^[a-z]+:\/\//i.test(link) ? link : `https://${link}`);
}

export function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
