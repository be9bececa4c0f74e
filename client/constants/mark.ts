/** The mark, a keyhole above a wave, on a 100-unit square. `npm run icons` draws assets/ from it. */
const GLYPH = `<g fill="#fff"><circle cx="50" cy="32" r="12"/><path d="M45.500 39h9l5 21h-19z"/></g><path d="M21 74q7.250-7 14.500 0t14.500 0t14.500 0t14.500 0" fill="none" stroke="#fff" stroke-opacity=".85" stroke-width="5" stroke-linecap="round"/>`;

export interface MarkOptions {
  /** Unique within a page. */
  id: string;
  /** Without one the glyph stands alone. */
  cornerRadius?: number;
  glyphScale?: number;
}

export function markSvg({ id, cornerRadius, glyphScale = 1 }: MarkOptions): string {
  const ground = `<defs><linearGradient id="${id}" x1="0" y1="0" x2="1" y2="1"><stop offset="0" stop-color="#6C74F6"/><stop offset="1" stop-color="#4338CA"/></linearGradient></defs><rect width="100" height="100" rx="${cornerRadius}" fill="url(#${id})"/>`;
  const inset = 50 * (1 - glyphScale);
  const glyph = `<g transform="translate(${inset} ${inset}) scale(${glyphScale})">${GLYPH}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${cornerRadius === undefined ? "" : ground}${glyph}</svg>`;
}
