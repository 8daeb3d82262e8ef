import type { Progress } from '@/domain/progress';

import { checkFileSize } from '../limits';
import { type Visitor, xmlWalk } from '../xml';

import { type Archive, damaged } from './archive';

/** A quicker way through the elements that a part has thousands of. */
interface Shortcut {
  name: string;
  /** Is given one such element without its end tag. False leaves it to the visitor. */
  takes(xml: string): boolean;
}

export type Walk = (path: string, visitor: Visitor, shortcut?: Shortcut) => Promise<void>;

const LONGEST_SHORTCUT = 1_000_000;

export const checkUnpacked = (bytes: number): void =>
  checkFileSize(bytes, 'Unpacked, this workbook');

/** Visits the XML parts of a workbook, unpacking each as it goes. */
export function walkerOf(archive: Archive, progress: Progress): Walk {
  let [unpacked, parsed] = [0, 0];

  return async (path, visitor, shortcut) => {
    if (!shortcut) checkUnpacked(archive.sizeOf(path));
    // An end tag can also stand in a comment, so only the parser can say where an element ended.
    let isBetween = false;
    const xml = xmlWalk({
      open: visitor.open,
      close(name, text, parents) {
        isBetween = name === shortcut?.name;
        visitor.close?.(name, text, parents);
      },
    });
    const parse = (text: string): void => {
      checkUnpacked((parsed += text.length));
      isBetween = false;
      xml.write(text);
    };

    const endTag = `</${shortcut?.name}>`;
    const decoder = new TextDecoder();
    let rest = '';
    for (const bytes of archive.take(path)) {
      rest += decoder.decode(bytes, { stream: true });
      if (shortcut) {
        const elements = rest.split(endTag);
        rest = elements.pop()!;
        for (const element of elements) {
          if (!(isBetween && shortcut.takes(element))) parse(element + endTag);
        }
      }
      if (!isBetween || rest.length > LONGEST_SHORTCUT) {
        parse(rest);
        rest = '';
      }
      await progress((unpacked += bytes.length) / archive.unpackedSize);
    }
    parse(rest);
    if (xml.isUnfinished()) throw damaged();
  };
}
