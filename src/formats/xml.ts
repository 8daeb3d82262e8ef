import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';

import type { Progress } from '@/domain/progress';

import { DEPTH_LIMIT, tooDeep } from './limits';

/** Names are in lower case and without a namespace. `parents` starts at the root. */
interface Visitor {
  open?(name: string, attributes: Record<string, string>, parents: string[]): void;
  /** `text` is the element's own. What this returns becomes part of its parent's text. */
  close?(name: string, text: string, parents: string[]): string | void;
}

const SLICE = 50_000;

// Brewing programs write HTML's names, such as `&uuml;`, into their XML.
export const decoded = (text: string): string =>
  text.includes('&') ? decodeHTMLStrict(text) : text;

/**
 * Visits each element of XML that need not be well-formed. Attributes are given undecoded.
 * Gives the elements that were still open at the end, which means that the text was cut off.
 */
export async function walkXml(
  xml: string,
  visitor: Visitor,
  progress: Progress,
): Promise<string[]> {
  const names: string[] = [];
  const texts: string[] = [''];
  const addText = (text: string): void => {
    texts[names.length] += text;
  };
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (names.length === DEPTH_LIMIT) throw tooDeep();
        const name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
        visitor.open?.(name, attributes, names);
        names.push(name);
        texts.push('');
      },
      ontext: addText,
      onclosetag() {
        const name = names.pop() ?? '';
        addText(visitor.close?.(name, decoded(texts.pop() ?? ''), names) ?? '');
      },
    },
    { xmlMode: true, decodeEntities: false, lowerCaseTags: true },
  );
  for (let at = 0; at < xml.length; at += SLICE) {
    parser.write(xml.slice(at, at + SLICE));
    await progress(at / xml.length);
  }
  return names;
}
