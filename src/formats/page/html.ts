import { escapeUTF8 } from 'entities/escape';

import { remembered } from '@/domain/remembered';

/** Markup that is already safe. Only `html` makes it, so a brewer's text can never become some. */
export interface Html {
  readonly markup: string;
}

export type Content = Html | string | number | null | undefined | false | Content[];

function markupOf(content: Content): string {
  if (content == null || content === false) return '';
  if (Array.isArray(content)) return content.reduce<string>((all, one) => all + markupOf(one), '');
  return typeof content === 'object' ? content.markup : escapeUTF8(String(content));
}

const unindented = remembered((parts: TemplateStringsArray) =>
  parts.map((part) => part.replace(/\s+/g, ' ')),
);

/** A template whose values are all escaped. Its own indentation is dropped. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return {
    markup: unindented(parts).reduce(
      (markup, part, at) => markup + part + markupOf(values[at]),
      '',
    ),
  };
}
