import { lightPalette } from '@/styles/palettes';

export const PAGE_MARGIN_POINTS = 28;

const { brand, onSurfaceVariant } = lightPalette;

export const DOCUMENT_STYLES = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 12px/1.28 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere; padding: 0 1px; }
  h1, h2 { font-family: Georgia, serif; }
  h1 { font-size: 25px; line-height: 1.15; }
  h2 { font-size: 15px; }
  h3 { font-size: 13px; }
  h2, h3, .caption { break-after: avoid; }
  li, tr, img, footer, article { break-inside: avoid; }
  ul, ol { list-style: none; padding: 0; }
  header { display: flex; gap: 12px; align-items: center; margin-bottom: 6px; }
  header div { flex: 1; }
  header img { width: 72px; height: 72px; border-radius: 8px; object-fit: cover; }
  footer { margin-top: 6px; font-size: 10px; color: ${onSurfaceVariant}; }
  .document-title { font-weight: bold; letter-spacing: 1px; text-transform: uppercase; color: ${brand}; }
  .notice { margin: 6px 0; padding: 4px 8px; border: 1.5px dashed #000; border-radius: 6px; font-weight: bold; }

  .facts { display: grid; grid-template-columns: 76px 1fr; gap: 3px 8px; }
  .facts dt { color: ${onSurfaceVariant}; }
  .typed { white-space: pre-line; }

  .report h2 { margin: 16px 0 6px; padding-bottom: 3px; border-bottom: 2px solid ${brand}; }
  .report h3 { margin: 10px 0 3px; }
  .report .facts { grid-template-columns: 104px 1fr; }
  .photos img { height: 150px; max-width: 100%; margin: 6px 6px 0 0; object-fit: contain; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3px 8px 3px 0; border-bottom: 1px solid #ccc; text-align: left; vertical-align: top; }
  th { font-size: 11px; color: ${onSurfaceVariant}; }
`;
