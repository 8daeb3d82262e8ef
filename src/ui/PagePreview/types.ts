/** In CSS pixels. */
export const A4 = { width: 794, height: 1123 };

export interface PaperProps {
  html: string;
  /** Of the page. */
  size: typeof A4;
  width: number;
}
