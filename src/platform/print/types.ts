import type { Paper } from '@/formats/paper';

export interface PrintJob {
  /** A name from `fileName`, ending in ".pdf". The print queue and "Save as PDF" show it. */
  name: string;
  /** The document's `@page` rule must say the same. */
  paper: Paper;
}

export interface Printer {
  /** Opens the system's print dialog on an HTML document. Cancelling it is no error. */
  print(html: string, job: PrintJob): Promise<void>;
  /** Null in a browser, whose print dialog is its way to a PDF. */
  toPdf: ((html: string, job: PrintJob) => Promise<Uint8Array>) | null;
}
