import { normalizeLine } from '@/domain/amounts/normalizeLine';
import { parseAmount } from '@/domain/amounts/parseAmount';

const MAX_LINK_TEXT_LENGTH = 2500;
const MAX_CAPTION_LENGTH = 200;
const MAX_CAPTION_SEGMENT_COUNT = 2;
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

/** Returns the link of a text that is one link, with at most the page title that browsers add. */
function findLinkWord(text: string): string | null {
  if (text.length > MAX_LINK_TEXT_LENGTH) {
    return null;
  }
  const lines = text.split(/[\n\r]/).map(normalizeLine);
  const linkWord = lines
    .flatMap(line => line.split(' '))
    .find(word => LINK_WORD_PATTERN.test(word));
  if (!linkWord) {
    return null;
  }
  const [caption = '', ...otherLines] = lines
    .map(line => line.replace(linkWord, '').trim())
    .filter(Boolean);
  const segments = caption.split(',');
  const isRecipeText =
    otherLines.length > 0 ||
    caption.length > MAX_CAPTION_LENGTH ||
    segments.length > MAX_CAPTION_SEGMENT_COUNT ||
    segments.some(segment => parseAmount(segment).amount?.unit);
  return isRecipeText ? null : linkWord;
}

export function isLinkText(text: string): boolean {
  return findLinkWord(text) !== null;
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

export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
