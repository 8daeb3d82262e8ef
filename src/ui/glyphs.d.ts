// The package has types for its index alone.
declare module '@lucide/icons/icons/*' {
  const glyph: import('@lucide/icons').LucideIconData;
  export default glyph;
}
