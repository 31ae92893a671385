import { escapeUTF8 } from 'entities/escape';

import { isolateText } from '@/translations/isolateText';

/** HTML in which every interpolated string has been escaped. */
export interface Markup {
  escapedHtml: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  if (typeof content === 'string' || typeof content === 'number') {
    return escapeUTF8(isolateText(String(content)));
  }
  return content ? content.escapedHtml : '';
}

/** A template tag that escapes and isolates each value that is not itself `Markup`. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index]));
  return { escapedHtml: parts.join('') };
}
