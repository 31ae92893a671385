import { t } from 'i18next';

import type { ReportPeriod, ReportRecords } from '@/domain/clinic/clinicReport';
import type { documents } from '@/translations/en/documents';

import type { DocumentContext } from './documentLayout';
import { html, type Content, type Markup } from './markup';

export type ReportSource = DocumentContext & ReportRecords & { period: ReportPeriod };

type ColumnName = keyof typeof documents.report.columns;

export function formatInstant(instant: string, { dateFormatter }: ReportSource): string {
  return `${dateFormatter.formatDate(instant)}, ${dateFormatter.formatTime(instant)}`;
}

function renderEmptyText(): Markup {
  return html`<p>${t('documents.report.empty')}</p>`;
}

export function renderTable(columnNames: ColumnName[], rows: Content[][]): Markup {
  if (rows.length === 0) {
    return renderEmptyText();
  }
  const renderRow = (cells: Markup[]): Markup =>
    html`<tr>
      ${cells}
    </tr>`;
  const headings = columnNames.map(name => html`<th>${t(`documents.report.columns.${name}`)}</th>`);
  return html`
    <table>
      <thead>
        ${renderRow(headings)}
      </thead>
      <tbody>
        ${rows.map(row => renderRow(row.map(cell => html`<td>${cell}</td>`)))}
      </tbody>
    </table>
  `;
}

export function renderSection(title: string, blocks: Markup[]): Content {
  return [html`<h2>${title}</h2>`, blocks.length > 0 ? blocks : renderEmptyText()];
}

export function renderSubsection(title: string, caption: string, table: Markup): Markup[] {
  return [html`<h3>${title}</h3>`, html`<p class="caption">${caption}</p>`, table];
}
