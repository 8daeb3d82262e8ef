import { escapeUTF8 } from 'entities/escape';

/** Markup that is already safe. Only `html` makes it, so a brewer's text can never become some. */
export interface Html {
  readonly markup: string;
}

export type Content = Html | string | number | null | undefined | false | Content[];

function markupOf(content: Content): string {
  if (content == null || content === false) return '';
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return typeof content === 'object' ? content.markup : escapeUTF8(String(content));
}

/** A template whose values are all escaped. Its own indentation is dropped. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  const pieces = parts.map((part, index) => part.replace(/\s+/g, ' ') + markupOf(values[index]));
  return { markup: pieces.join('') };
}
