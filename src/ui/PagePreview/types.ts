/** In CSS pixels. */
export const A4 = { width: 794, height: 1123 };

export interface PaperProps {
  html: string;
  width: number;
}
