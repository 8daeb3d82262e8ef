import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { PAPER_POINTS } from '@/formats/paper';

import { emptied } from '../files/cache';

import type { Printer, PrintJob } from './types';

const margins = { top: 0, right: 0, bottom: 0, left: 0 };

async function makePdf(html: string, { name, paper }: PrintJob): Promise<File> {
  // Without `textZoom`, Android scales the page's text by the phone's font size.
  const { uri } = await printToFileAsync({ html, ...PAPER_POINTS[paper], margins, textZoom: 100 });
  // The job is named after the file. Android reads it late, so one stays until the next.
  const pdf = new File(emptied('print'), name);
  await new File(uri).move(pdf);
  return pdf;
}

export const printer: Printer = {
  async print(html, job) {
    // A finished PDF is scaled to the printer's paper, where HTML would flow onto a second page.
    const { uri } = await makePdf(html, job);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      const isCancelledOnIos = error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancelledOnIos) throw error;
    });
  },
  toPdf: async (html, job) => (await makePdf(html, job)).bytes(),
};
