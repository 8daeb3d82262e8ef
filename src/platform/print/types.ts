export interface Printer {
  /** Opens the system's print dialog on an HTML document. Cancelling it is no error. */
  print(html: string): Promise<void>;
  /** Null in a browser, whose print dialog is its way to a PDF. */
  toPdf: ((html: string) => Promise<Uint8Array>) | null;
}
