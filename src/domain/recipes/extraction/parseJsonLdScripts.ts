import { jsonrepair } from 'jsonrepair';

import { stripMarkup } from './htmlText';
import { MarkupLimitError } from './types';

const JSON_LD_TYPE_PATTERN = /ld(?:\+|&#x2b;|&#43;)json/i;
/** Some Nuxt sites render a script's content as its `children` attribute. */
const SCRIPT_ATTRIBUTE_PATTERN = / children="(\{&quot;@context[^"]*)"/g;
/** For all scripts of a page. The cost of `jsonrepair` is quadratic in unescaped quotes. */
const MAX_MALFORMED_LENGTH = 20_000;

/** Uses `indexOf`, because a parser or a pattern over the whole page is far slower. */
function* findScriptContents(html: string): Generator<string> {
  const tagName = html.includes('<script') ? 'script' : 'SCRIPT';
  let tagStart = html.indexOf(`<${tagName}`);
  while (tagStart >= 0) {
    const contentEnd = html.indexOf(`</${tagName}`, tagStart);
    // An unclosed script is a truncated page, whose ingredient list may be incomplete.
    if (contentEnd < 0) {
      return;
    }
    const element = html.slice(tagStart, contentEnd);
    const startTag = element.slice(0, element.indexOf('>') + 1);
    if (JSON_LD_TYPE_PATTERN.test(startTag)) {
      yield element.slice(startTag.length);
    }
    tagStart = html.indexOf(`<${tagName}`, contentEnd);
  }
}

function findScriptAttributes(html: string): string[] {
  const matches = html.includes('{&quot;@context') ? html.matchAll(SCRIPT_ATTRIBUTE_PATTERN) : [];
  return [...matches].map(([, escapedJson = '']) => stripMarkup(escapedJson));
}

/** Returns null when `script` cannot be repaired. */
function parseMalformedJson(script: string): unknown {
  // The slice drops CDATA markers and trailing code, and the brackets join consecutive objects.
  const objects = script.slice(script.indexOf('{'), script.lastIndexOf('}') + 1);
  try {
    return JSON.parse(jsonrepair(`[${objects}]`));
  } catch {
    return null;
  }
}

/** Returns the value of each JSON-LD script in `html` that can hold ingredients. */
export function parseJsonLdScripts(html: string): unknown[] {
  const scripts = [...findScriptContents(html), ...findScriptAttributes(html)].filter(script =>
    script.includes('ngredient')
  );
  let malformedLength = 0;
  return scripts.map((script): unknown => {
    try {
      return JSON.parse(script);
    } catch {
      malformedLength += script.length;
      if (malformedLength > MAX_MALFORMED_LENGTH) {
        throw new MarkupLimitError(
          `malformedLength=${malformedLength} exceeds ${MAX_MALFORMED_LENGTH}`
        );
      }
      return parseMalformedJson(script);
    }
  });
}
