import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';

import { DEPTH_LIMIT, tooDeep } from './limits';

/** Names are in lower case and without a namespace. `parents` starts at the root. */
export interface Visitor {
  open?(name: string, attributes: Record<string, string>, parents: string[]): void;
  /** `text` is the element's own. What this returns becomes part of its parent's text. */
  close?(name: string, text: string, parents: string[]): string | void;
}

// Brewing programs write HTML's names, such as `&uuml;`, into their XML.
export const decoded = (text: string): string =>
  text.includes('&') ? decodeHTMLStrict(text) : text;

interface XmlWalk {
  write(xml: string): void;
  /** True while an element is open, which at the end means that the text was cut off. */
  isUnfinished(): boolean;
}

/** Visits each element of XML that need not be well-formed. Attributes are given undecoded. */
export function xmlWalk(visitor: Visitor): XmlWalk {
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
  return { write: (xml) => parser.write(xml), isUnfinished: () => names.length > 0 };
}
