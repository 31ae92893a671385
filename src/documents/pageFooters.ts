import { PDFDocument } from 'pdf-lib';

import { PAGE_MARGIN_POINTS } from './documentStyles';

const FOOTER_HEIGHT_POINTS = 18;
const PAGE_NUMBER_WIDTH_POINTS = 24;
const PAGE_NUMBER_SIZE_POINTS = 7.5;
const BASELINE_POINTS = PAGE_MARGIN_POINTS - 10;

/**
 * Draws the first line of `footerPdf`, and the page number, in the bottom margin of each page of
 * `contentPdf`. CSS cannot do this on iOS: WebKit prints no margin boxes and repeats no element.
 */
export async function addPageFooters(
  contentPdf: Uint8Array,
  footerPdf: Uint8Array
): Promise<Uint8Array> {
  const document = await PDFDocument.load(contentPdf, { updateMetadata: false });
  const pages = document.getPages();
  const { width, height } = document.getPage(0).getSize();
  const top = height - PAGE_MARGIN_POINTS;
  const right = width - PAGE_MARGIN_POINTS - PAGE_NUMBER_WIDTH_POINTS;
  // The footer is printed by the platform, because pdf-lib's fonts have only Latin letters.
  const footer = await document.embedPage((await PDFDocument.load(footerPdf)).getPage(0), {
    top,
    right,
    bottom: top - FOOTER_HEIGHT_POINTS,
    left: PAGE_MARGIN_POINTS,
  });

  pages.forEach((page, index) => {
    page.drawPage(footer, { x: PAGE_MARGIN_POINTS, y: PAGE_MARGIN_POINTS - FOOTER_HEIGHT_POINTS });
    page.drawText(`${index + 1} / ${pages.length}`, {
      x: right,
      y: BASELINE_POINTS,
      size: PAGE_NUMBER_SIZE_POINTS,
    });
  });
  return document.save();
}
