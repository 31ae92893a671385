import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import type { PaperSize } from '@/domain/emergency/regionDefaults';
import type { DateFormatter } from '@/presenters/dateFormatter';
import { formatAgeAndWeight, joinDetails } from '@/presenters/formatters';
import type { PrintableDocument } from '@/services/emergency';

import { DOCUMENT_STYLES, PAGE_MARGIN_POINTS } from './documentStyles';
import { buildPdfFileName } from './fileName';
import { html, type Content, type Markup } from './markup';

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

function renderHeader(title: string, context: DocumentContext): Markup {
  const { profile, dateFormatter, now } = context;
  const { child } = profile;
  const details = joinDetails(
    child.dob
      ? t('documents.born', { date: dateFormatter.formatDate(child.dob) })
      : t('documents.noBirthDate'),
    formatAgeAndWeight(child, now),
    child.hasAsthma && t('children.asthma')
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
    ${profile.isAllergyListIncomplete && renderNotice(t('allergies.incompleteTitle'))}
  `;
}

/** Wraps `body` in a page whose header identifies the child. */
export function buildDocument(
  title: string,
  body: Content,
  context: DocumentContext
): PrintableDocument {
  const { profile, paperSize, now } = context;
  const pageRule = `@page { size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; }`;
  const styleElement: Markup = { escapedHtml: `<style>${pageRule}${DOCUMENT_STYLES}</style>` };
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joinDetails(profile.child.name, title)}</title>
        ${styleElement}
      </head>
      <body>
        ${renderHeader(title, context)} ${body}
      </body>
    </html>`;

  return {
    fileName: buildPdfFileName(profile.child.name, title.toLowerCase(), toCalendarDate(now)),
    html: page.escapedHtml,
    paperSize,
    marginPoints: PAGE_MARGIN_POINTS,
  };
}
