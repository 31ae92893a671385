import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentExporter, PrintableDocument } from '@/services/emergency';

import { getTemporaryFile } from '../core/temporaryFiles';

const PAPER_SIZES_IN_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

function getPrintOptions({ html, paperSize, marginPoints }: PrintableDocument): FilePrintOptions {
  const size = PAPER_SIZES_IN_POINTS[paperSize];
  if (Platform.OS === 'android') {
    // Without `textZoom`, the WebView applies the system font scale and the plan overflows its page.
    return { ...size, html, textZoom: 100 };
  }
  // iOS takes its margins from the options. The CSS margin is reset so that it cannot add to them.
  return {
    ...size,
    html: html.replace('</head>', '<style>@page { margin: 0; }</style></head>'),
    margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
  };
}

export function createDocumentExporter(): DocumentExporter {
  return {
    // The file is not deleted here: on Android the receiving app reads it after `shareAsync`
    // resolves.
    sharePdf: async document => {
      const { uri } = await printToFileAsync(getPrintOptions(document));
      const outputFile = getTemporaryFile(document.fileName);
      await new File(uri).move(outputFile, { overwrite: true });
      await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
