import { PDFDict, PDFDocument, PDFName } from 'pdf-lib';

import { addPageFooters } from '@/documents/pageFooters';

async function createPdf(pageCount: number) {
  const document = await PDFDocument.create();
  Array.from({ length: pageCount }, () => document.addPage().drawText('Text'));
  return document.save();
}

test('the footer is embedded in every page', async () => {
  const pdf = await addPageFooters(await createPdf(3), await createPdf(1));

  const objectCounts = (await PDFDocument.load(pdf))
    .getPages()
    .map(page => page.node.Resources()!.lookup(PDFName.of('XObject'), PDFDict).keys().length);
  expect(objectCounts).toEqual([1, 1, 1]);
});
