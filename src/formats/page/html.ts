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

// Narrow letters aside, more than a line across the whole page can hold.
const CHARACTERS_PER_LINE = 200;

/**
 * Text in at most so many lines, ending in an ellipsis if it needs more. The page does the cutting,
 * since only it knows how wide its letters are. Line breaks stay while there is room for them.
 */
export function clamped(text: string | null | undefined, lines: number): Html | null {
  const paragraphs = text?.trim().split(/\s*[\r\n]\s*/);
  if (!paragraphs?.[0]) return null;
  const joined = paragraphs.join(paragraphs.length * 2 <= lines ? '\n' : ' · ');
  const characters = [...joined];
  const limit = lines * CHARACTERS_PER_LINE;
  const kept = characters.length > limit ? `${characters.slice(0, limit).join('')}…` : joined;
  return html`<div class="clamp" style="-webkit-line-clamp:${lines}">${kept}</div>`;
}
