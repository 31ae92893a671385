import { getFixedT } from 'i18next';

import {
  getSectionAllergies,
  KIND_SECTIONS,
  needsAnaphylaxisSteps,
  type SectionId,
} from '@/domain/emergency/planSections';
import { getLiveSteps, getCustomSteps } from '@/domain/emergency/planSteps';

import { formatDrugName, type DisplayedStep, type PlanSource } from './emergencyText';
import { formatAllergenNames } from './foodTranslation';
import { formatStep, type StepText } from './planStepText';

const URGENT_SECTION_IDS: SectionId[] = ['severeSteps', 'fpiesSevere', 'suddenSigns'];

export interface SectionText {
  title: string;
  isUrgent: boolean;
  signs: { label: string; text: string }[];
  steps: StepText[];
  /** Statements that are shown whatever the steps say. */
  warnings: string[];
}

function getSteps({ plan }: PlanSource, id: SectionId): DisplayedStep[] {
  switch (id) {
    case 'severeSteps':
    case 'mildSteps':
      return getLiveSteps(plan, id);
    case 'customSteps':
      return getCustomSteps(plan);
    case 'suddenSigns':
      return [{ key: 'ambulanceCall', text: null }];
    default:
      return KIND_SECTIONS[id].stepKeys.map(key => ({ key, text: null }));
  }
}

function formatSigns({ plan, profile, language }: PlanSource, id: SectionId): SectionText['signs'] {
  const t = getFixedT(language);
  switch (id) {
    case 'severeSteps':
    case 'mildSteps':
      return t(`plan.signs.${plan.template}.${id}`, { returnObjects: true });
    case 'customSteps':
    case 'suddenSigns':
      return [];
    default:
      return [
        {
          label: t('plan.causeLabel'),
          text: formatAllergenNames(getSectionAllergies(id, profile), language),
        },
        ...t(`plan.kindSigns.${id}`, { returnObjects: true }),
      ];
  }
}

function formatWarnings(source: PlanSource, id: SectionId): string[] {
  const t = getFixedT(source.language);
  const drug = formatDrugName(source.plan.template, source.language);
  if (id === 'severeSteps') {
    return [t('plan.warnings.antihistamine'), t('plan.warnings.inhaler', { drug })];
  }
  if (id in KIND_SECTIONS && needsAnaphylaxisSteps(source)) {
    return [t('plan.warnings.unsure', { drug })];
  }
  return id === 'fpiesSevere' ? [t('plan.warnings.fpies', { drug })] : [];
}

export function formatPlanSection(source: PlanSource, id: SectionId): SectionText {
  return {
    title: getFixedT(source.language)(`plan.sections.${id}`),
    isUrgent: URGENT_SECTION_IDS.includes(id),
    signs: formatSigns(source, id),
    steps: getSteps(source, id).map(step => formatStep(step, source)),
    warnings: formatWarnings(source, id),
  };
}
