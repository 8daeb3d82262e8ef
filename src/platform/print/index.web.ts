import type { Printer } from './types';

let lastFrame: HTMLIFrameElement | undefined;

// expo-print would print the app's own page here, so the document gets a frame of its own.
// A browser takes the job's name from the document's title, and the paper from its `@page` rule.
export const printer: Printer = {
  async print(html) {
    // Not every browser waits for its dialog to close, so a frame stays until the next.
    lastFrame?.remove();
    const frame = (lastFrame = document.createElement('iframe'));
    frame.title = 'Page to print';
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
  toPdf: null,
};
