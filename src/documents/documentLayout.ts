import type { ChildProfile } from '@/domain/children/childProfile';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import type { PaperSize } from '@/domain/emergency/regionDefaults';
import type { DateFormatter } from '@/presenters/dateFormatter';
import { formatAgeAndWeight, joinDetails } from '@/presenters/formatters';
import type { PlanLanguage } from '@/schemas/languages';
import type { PrintableDocument } from '@/services/emergency';

import { formatBilingualLabel } from './bilingualText';
import { DOCUMENT_STYLES, PAGE_MARGIN_POINTS } from './documentStyles';
import { buildPdfFileName } from './fileName';
import { html, type Content, type Markup } from './markup';

/** A longer name would wrap the page footer out of the margin. */
const MAX_FOOTER_NAME_LENGTH = 60;

export interface DocumentContext {
  profile: ChildProfile;
  /** `data:` URIs by photo name, because the print web view cannot read the app's files. */
  photoUris: Map<string, string | null>;
  paperSize: PaperSize;
  dateFormatter: DateFormatter;
  now: Date;
}

/** Leaves out the `photoNames` that have no entry in `photoUris`. */
export function renderPhotos(photoNames: string[], { photoUris }: DocumentContext): Markup[] {
  return photoNames
    .flatMap(photoName => photoUris.get(photoName) ?? [])
    .map(uri => html`<img alt="" src="${uri}" />`);
}

export function renderFacts(facts: [label: string, value: Content][]): Markup {
  const items = facts.map(([label, value]) => [html`<dt>${label}</dt>`, html`<dd>${value}</dd>`]);
  return html`<dl class="facts">${items}</dl>`;
}

export function renderLines(lines: Content[], emptyText = ''): Content {
  return lines.length > 0 ? lines.map(line => html`<p>${line}</p>`) : emptyText;
}

export function renderNotice(content: Content): Markup {
  return html`<div class="notice">${content}</div>`;
}

/** Keeps the line breaks of `text`. */
export function renderTypedText(text: string): Markup {
  return html`<span class="typed">${text}</span>`;
}

export function renderHeader(
  title: string,
  context: DocumentContext,
  language: PlanLanguage = 'en'
): Markup {
  const { profile, dateFormatter, now } = context;
  const { child } = profile;
  const details = joinDetails(
    child.dob
      ? `${formatBilingualLabel('plan.document.born', language)} ${dateFormatter.formatDate(child.dob)}`
      : formatBilingualLabel('plan.document.noBirthDate', language),
    formatAgeAndWeight(child, now, language),
    child.hasAsthma && formatBilingualLabel('plan.document.asthma', language)
  );
  return html`
    <header>
      <div>
        <p class="document-title">${title}</p>
        <h1>${child.name}</h1>
        <p>${details}</p>
      </div>
      ${renderPhotos(child.photoNames, context)}
    </header>
    ${profile.isAllergyListIncomplete && renderNotice(formatBilingualLabel('plan.document.incomplete', language))}
  `;
}

/** Escapes each character that could end the string or its `<style>` element. */
function toCssString(text: string): string {
  return `"${text.replace(/["\\<>&\p{Cc}]/gu, character => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

interface PageOptions {
  title: string;
  /** Follows the child's name and `title` at the foot of every page. */
  footerNote?: string;
  styles?: string;
  language?: PlanLanguage;
}

/** Returns a document of `content` in which each page has the child's name and a page number. */
export function buildPages(
  content: Content,
  { profile, paperSize, now }: DocumentContext,
  { title, footerNote, styles = '', language = 'en' }: PageOptions
): PrintableDocument {
  const shortName = [...profile.child.name].slice(0, MAX_FOOTER_NAME_LENGTH).join('');
  const footerText = toCssString(joinDetails(shortName, title, footerNote));
  const pageRule = `@page {
    size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; font: 9px Helvetica, Arial, sans-serif;
    @bottom-left { content: ${footerText}; padding-top: 5px; vertical-align: top; }
    @bottom-right { content: counter(page) " / " counter(pages); padding-top: 5px; vertical-align: top; }
  }`;
  const styleElement: Markup = {
    escapedHtml: `<style>${pageRule}${DOCUMENT_STYLES}${styles}</style>`,
  };
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joinDetails(profile.child.name, title)}</title>
        ${styleElement}
      </head>
      <body>
        ${content}
      </body>
    </html>`;

  return {
    fileName: buildPdfFileName(profile.child.name, title.toLowerCase(), toCalendarDate(now)),
    html: page.escapedHtml,
    paperSize,
    marginPoints: PAGE_MARGIN_POINTS,
  };
}

/** Puts `body` under a header that identifies the child. */
export function buildDocument(
  title: string,
  body: Content,
  context: DocumentContext
): PrintableDocument {
  return buildPages([renderHeader(title, context), body], context, { title });
}
