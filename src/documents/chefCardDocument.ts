import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import { formatChefCard, type ChefCardText } from '@/presenters/handoverText';
import type { ChefCardLanguage } from '@/schemas/languages';
import type { PrintableDocument } from '@/services/emergency';
import { lightPalette } from '@/styles/palettes';

import { buildPages, type DocumentContext } from './documentLayout';
import { html, type Markup } from './markup';

const COPY_COUNT = 2;

/** Up to this many foods have a line each. */
const MAX_SHORT_LIST_LENGTH = 4;

/** A side with more characters needs the smaller text to keep the height of a bank card. */
const MAX_LARGE_TEXT_LENGTH = 520;

/** Each side has the size of a bank card. A side whose text does not fit grows instead of clipping. */
const CHEF_CARD_STYLES = `
  .card { display: flex; width: 171.2mm; margin-top: 8mm; border: 1px solid #000; }
  .side { display: flex; flex: 1; flex-direction: column; min-height: 54mm; font-size: 11px; line-height: 1.2; }
  .side + .side { border-left: 1px dashed #000; }
  .side.compact { font-size: 9.5px; }
  .side h2 { padding: 0.35em 3mm; background: ${lightPalette.emergency}; color: #fff; font-size: 1.25em; }
  .side p { padding: 0.35em 3mm 0; }
  .side .foods { flex: 1; padding-bottom: 0.35em; }
  .short span { display: block; }
  .foods:not(.short) span + span::before { content: ' · '; }
  .foods b { font-size: 1.3em; }
  .side .requests { padding-bottom: 0.5em; border-top: 1px solid #000; }
`;

function countCharacters({ groups, notice, requests }: ChefCardText): number {
  const lines = groups.flatMap(({ headline, introduction, foods }) => [
    headline,
    introduction,
    ...foods.map(food => food.name + food.note),
  ]);
  return [...lines, notice, ...requests].join('').length;
}

function renderSide(profile: ChildProfile, language: ChefCardLanguage): Markup {
  const card = formatChefCard(profile, language);
  const isShort = card.groups.flatMap(group => group.foods).length <= MAX_SHORT_LIST_LENGTH;
  const groups = card.groups.map(({ headline, introduction, foods }) => {
    const items = foods.map(
      ({ name, note }) => html`<span><b>${name}</b>${note && ` – ${note}`}</span>`
    );
    return html`<h2>${headline}</h2>
      <p>${introduction}</p>
      <p class="foods ${isShort && 'short'}">${items}</p>`;
  });
  const isCompact = card.groups.length > 1 || countCharacters(card) > MAX_LARGE_TEXT_LENGTH;
  return html`<div class="side ${isCompact && 'compact'}" lang="${language}">
    ${groups}
    <p class="requests"><b>${card.notice}</b> ${card.requests.join(' ')}</p>
  </div>`;
}

export function buildChefCardDocument(
  context: DocumentContext,
  language: ChefCardLanguage
): PrintableDocument {
  const card = html`<article class="card">
    ${renderSide(context.profile, language)}${renderSide(context.profile, 'en')}
  </article>`;
  const content = [
    html`<p>${t('handover.chefCard.printHint')}</p>`,
    Array<Markup>(COPY_COUNT).fill(card),
  ];
  return buildPages(content, context, {
    title: t('handover.chefCard.documentTitle', {
      language: t('chefCard.languageName', { lng: language }),
    }),
    styles: CHEF_CARD_STYLES,
  });
}
