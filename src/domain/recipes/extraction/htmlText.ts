import { DomHandler, ElementType, Parser } from 'htmlparser2';

import { normalizeLine } from '@/domain/amounts/normalizeLine';

import { MarkupLimitError } from './types';

export type HtmlNode = DomHandler['dom'][number];
export type HtmlElement = Extract<HtmlNode, { attribs: object }>;

const BLOCK_TAG_PATTERN = /^(?:br|div|h[1-6]|li|p|tr)$/;
/** The "<" of text such as "oil <peanut>", which a parser would drop as an unknown tag. */
const NON_TAG_BRACKET_PATTERN =
  /<(?!!--|\/|\w+ [\w-]+=|(?:[abipu]|br|div|em|font|h[1-6]|li|[ou]l|small|span|strong|su[bp]|table|tbody|t[dhr]) ?\/?>)/gi;

/** The parser's cost for each tag, and the recursion over its result, grow with the depth. */
const MAX_ELEMENT_DEPTH = 256;

class DepthLimitedHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > MAX_ELEMENT_DEPTH) {
      throw new MarkupLimitError(`Element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    super.onopentag(name, attributes);
  }
}

export function parseHtml(html: string): HtmlNode[] {
  const handler = new DepthLimitedHandler();
  new Parser(handler).end(html);
  return handler.dom;
}

/** Returns the visible text of `node`, with a line break around each block element. */
function getNodeText(node: HtmlNode, formatText = (text: string) => text): string {
  if (node.type === ElementType.Text) {
    return formatText(node.data);
  }
  if (node.type !== ElementType.Tag) {
    return '';
  }
  let text = '';
  for (const child of node.children) {
    text += getNodeText(child, formatText);
  }
  return BLOCK_TAG_PATTERN.test(node.name) ? `\n${text}\n` : text;
}

/** Removes the tags of `html` and decodes its entities. */
export function stripMarkup(html: string): string {
  if (!/[<&]/.test(html)) {
    return html;
  }
  return parseHtml(html.replace(NON_TAG_BRACKET_PATTERN, '&lt;'))
    .map(node => getNodeText(node))
    .join('');
}

function splitTextLines(text: string): string[] {
  return text
    .split(/[\n\r]/)
    .map(normalizeLine)
    .filter(line => line !== '');
}

/** Returns the non-blank lines that `node` displays. A line break in HTML source is only a space. */
export function getNodeLines(node: HtmlNode): string[] {
  return splitTextLines(getNodeText(node, text => text.replace(/\s+/g, ' ')));
}

/** Returns the non-blank lines of `html`. Many sites escape their JSON-LD strings twice. */
export function getHtmlLines(html: string): string[] {
  return splitTextLines(stripMarkup(stripMarkup(html)));
}
