import { ElementType, parseDocument } from 'htmlparser2';

import { normalizeLine } from '@/domain/amounts/normalizeLine';

export type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
export type HtmlElement = Extract<HtmlNode, { attribs: object }>;

const BLOCK_TAG_PATTERN = /^(?:br|div|h[1-6]|li|p|tr)$/;
/** The "<" of text such as "oil <peanut>", which a parser would drop as an unknown tag. */
const NON_TAG_BRACKET_PATTERN =
  /<(?!!--|\/|\w+ [\w-]+=|(?:[abipu]|br|div|em|font|h[1-6]|li|[ou]l|small|span|strong|su[bp]|table|tbody|t[dhr]) ?\/?>)/gi;

/** Returns the visible text of `node`, with a line break around each block element. */
function getNodeText(node: HtmlNode, formatText = (text: string) => text): string {
  if (node.type === ElementType.Text) {
    return formatText(node.data);
  }
  if (node.type !== ElementType.Tag) {
    return '';
  }
  const text = node.children.map(child => getNodeText(child, formatText)).join('');
  return BLOCK_TAG_PATTERN.test(node.name) ? `\n${text}\n` : text;
}

/** Removes the tags of `html` and decodes its entities. */
export function stripMarkup(html: string): string {
  if (!/[<&]/.test(html)) {
    return html;
  }
  return parseDocument(html.replace(NON_TAG_BRACKET_PATTERN, '&lt;'))
    .children.map(node => getNodeText(node))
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
