import { t } from 'i18next';

import { buildDrawingSvg, type DrawingName } from '@/assets/planDrawings';
import type { SectionId } from '@/domain/emergency/planSections';
import type { PlanSource } from '@/presenters/emergencyText';
import { formatPlanSection } from '@/presenters/planSectionText';
import type { StepText } from '@/presenters/planStepText';
import type { PlanLanguage } from '@/schemas/languages';

import { renderBilingual } from './bilingualText';
import { renderLines, renderTypedText } from './documentLayout';
import { html, type Content, type Markup } from './markup';

function renderBilingualLines(lines: string[], englishLines: string[]): Content {
  return renderLines(lines.map((line, index) => renderBilingual(line, englishLines[index])));
}

function renderDrawings(names: DrawingName[], lng: PlanLanguage): Markup {
  const figures = names.map(name => {
    const caption = renderBilingual(
      t(`plan.drawings.${name}`, { lng }),
      t(`plan.drawings.${name}`)
    );
    return html`<figure>
      ${{ escapedHtml: buildDrawingSvg(name) }}
      <figcaption>${caption}</figcaption>
    </figure>`;
  });
  return html`<div class="drawings">${figures}</div>`;
}

function listStepLines({ details, note }: StepText): string[] {
  return note ? [...details, note] : details;
}

function renderStep(step: StepText, englishStep: StepText, lng: PlanLanguage): Markup {
  const { title, isCustomText, drawings } = step;
  const heading = isCustomText
    ? [
        renderTypedText(title),
        lng !== 'en' && html`<small>${t('plan.document.customText', { lng })}</small>`,
      ]
    : renderBilingual(title, englishStep.title);
  return html`<li>
    <div class="step">
      <div class="step-text">
        ${heading} ${renderBilingualLines(listStepLines(step), listStepLines(englishStep))}
        ${drawings.length > 1 && renderDrawings(drawings, lng)}
      </div>
      ${drawings.length === 1 && renderDrawings(drawings, lng)}
    </div>
  </li>`;
}

/** The heading repeats the child's name and the emergency number, because WebKit prints no footer. */
export function renderPlanSection(source: PlanSource, id: SectionId): Markup {
  const { title, isUrgent, signs, steps, warnings } = formatPlanSection(source, id);
  const english = formatPlanSection({ ...source, language: 'en' }, id);
  const englishSigns = english.signs.map(
    ({ label, text }) => html`<small lang="en"><b>${label}</b> ${text}</small>`
  );
  const signItems = signs.map(
    ({ label, text }, index) =>
      html`<li><b>${label}</b> ${text}${source.language !== 'en' && englishSigns[index]}</li>`
  );

  return html`
    <section class="panel ${isUrgent && 'urgent'}">
      <h2>
        <span>${renderBilingual(title, english.title)}</span>
        <span class="child-name" aria-hidden="true">${source.profile.child.name}</span>
        <span class="number" aria-hidden="true">· ${source.emergencyNumber}</span>
      </h2>
      <div class="panel-body">
        ${
          signs.length > 0 &&
          html`<ul class="signs">
            ${signItems}
          </ul>`
        }
        <ol class="steps">
          ${steps.map((step, index) => renderStep(step, english.steps[index] ?? step, source.language))}
        </ol>
      </div>
      ${warnings.length > 0 && html`<div class="warnings">${renderBilingualLines(warnings, english.warnings)}</div>`}
    </section>
  `;
}
