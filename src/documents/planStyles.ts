import { lightPalette } from '@/styles/palettes';

const { emergency, errorContainer, onErrorContainer, outline, warningContainer } = lightPalette;

/** Emphasis comes from weight, borders and a dark band, so that it is preserved in greyscale. */
export const PLAN_STYLES = `
  .plan .facts { grid-template-columns: max-content 1fr; }
  .keep-together { break-inside: avoid; }
  .phone { display: inline-block; }
  small { display: block; font: italic 10px/1.25 Helvetica, Arial, sans-serif; }
  .contacts { display: grid; grid-template-columns: 1fr 1fr; gap: 0 16px; }
  .allergens b { font-size: 14px; }
  .panel { margin: 6px 0; border: 1.5px solid ${outline}; break-inside: avoid; }
  .plan > .panel:first-of-type { break-inside: auto; }
  .child-name, .number { font: bold 11px Helvetica, Arial, sans-serif; white-space: nowrap; }
  .child-name { max-width: 35%; margin-left: auto; overflow: hidden; text-overflow: ellipsis; }
  .panel h2 { display: flex; gap: 4px; align-items: baseline; padding: 2px 8px; background: ${warningContainer}; border-bottom: 1px solid ${outline}; }
  .panel-body { display: flex; }
  .signs { flex: 0 0 27%; padding: 5px 8px 2px; border-right: 1px solid ${outline}; }
  .steps { flex: 1; padding: 5px 6px 2px 28px; list-style: decimal; font-weight: bold; }
  .panel li { margin-bottom: 2px; }
  .step { display: flex; gap: 6px; }
  .step-text { flex: 1; }
  .steps p { font-size: 12px; font-weight: normal; }
  .warnings { padding: 3px 8px; border-top: 1.5px dashed #000; font-weight: bold; break-inside: avoid; }
  .urgent { border: 3px solid ${emergency}; }
  .urgent h2 { background: ${emergency}; border: 0; color: #fff; font-size: 17px; }
  .urgent .signs { background: ${errorContainer}; font-size: 13.5px; }
  .urgent li { margin-bottom: 3px; }
  .urgent .steps { font-size: 14px; line-height: 1.2; }
  .drawings { display: flex; gap: 4px; align-self: flex-start; margin-top: 2px; }
  figure { flex: 1; padding: 2px 4px; border-radius: 6px; background: ${errorContainer}; color: ${onErrorContainer}; font-size: 9.5px; text-align: center; }
  figure svg { display: block; height: 34px; margin: auto; }
  .instructions { margin: 6px 0; padding: 3px 8px; border: 1.5px solid ${outline}; break-inside: avoid; min-height: 36px; }
  .signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 0 24px; margin-top: 4px; }
  .signature { margin-top: 20px; border-top: 1px solid #000; font-size: 10px; }

  .large .panel, .large .instructions { margin: 9px 0; }
  .large .urgent .steps { font-size: 15.5px; }
  .large .urgent .signs { font-size: 15px; }
  .large figure svg { height: 54px; }
  .large .instructions { min-height: 64px; }
`;
