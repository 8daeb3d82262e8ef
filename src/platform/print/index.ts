import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from './types';

// In points. Left alone, expo-print makes US Letter.
const A4 = { width: 595, height: 842, margins: { top: 0, right: 0, bottom: 0, left: 0 } };

let lastPdf: File | undefined;

async function makePdf(html: string): Promise<File> {
  // Android reads the file after its dialog has opened, so one stays until the next.
  if (lastPdf?.exists) lastPdf.delete();
  // Without `textZoom`, Android scales the page's text by the phone's font size.
  const { uri } = await printToFileAsync({ html, ...A4, textZoom: 100 });
  return (lastPdf = new File(uri));
}

export const printer: Printer = {
  async print(html) {
    // A finished PDF is scaled to the printer's paper, where HTML would flow onto a second page.
    const { uri } = await makePdf(html);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      const isCancelledOnIos = error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancelledOnIos) throw error;
    });
  },
  toPdf: async (html) => (await makePdf(html)).bytes(),
};
