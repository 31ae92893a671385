const FLOOR = '<path d="M6 53h84" stroke-width="1.5" opacity=".4"/>';

function drawHead(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="6.5" fill="currentColor" stroke="none"/>`;
}

/** One-colour pictograms on a 96 × 56 canvas, so that they print in greyscale. */
const DRAWINGS = {
  lyingFlat: `${FLOOR}${drawHead(14, 44)}
    <rect x="65" y="36" width="23" height="16" rx="3" fill="currentColor" stroke="none" opacity=".3"/>
    <path d="M28 46h20" stroke-width="10"/><path d="M49 47l16-15h20v-5"/>`,
  sitting: `${FLOOR}${drawHead(33, 11)}
    <path d="M32 25l-1 21" stroke-width="10"/><path d="M32 48h41v-6"/>
    <path d="M35 25l9 11l11 4" stroke-width="4.5"/>`,
  // Without a face, this figure reads as lying face down.
  onSide: `${FLOOR}<circle cx="16" cy="37" r="9" stroke-width="2.5"/>
    <path d="M13 33v1.5M13 39.5v1.5M19.5 35v4" stroke-width="1.8"/>
    <path d="M33 40l10 2l9-2" stroke-width="14"/><path d="M56 39l17 2l16 4M53 42l9 7l17 1"/>
    <path d="M33 42l-3 8H12" stroke-width="4.5"/>`,
  noStanding: `<g opacity=".55">${drawHead(48, 13)}<path d="M48 24v9" stroke-width="8"/>
    <path d="M46 35l-4 13M50 35l4 13M45 24l-7 10M51 24l7 10" stroke-width="4.5"/></g>
    <circle cx="48" cy="28" r="26" stroke-width="3"/><path d="M30 10l36 36" stroke-width="3.5"/>`,
  outerThigh: `<g opacity=".4"><path d="M24 2h28l1 14l-2 20l-1 15l4 3H43l-1-18l-4-19l-4 19l-1 18H22l4-3l-1-15l-2-20z" fill="currentColor" stroke-width="1"/></g>
    <circle cx="51" cy="24" r="4" fill="currentColor" stroke="none"/>
    <path d="M57 24h6" stroke-width="4"/><rect x="62" y="19.5" width="28" height="9" rx="3" fill="currentColor" stroke="none"/>
    <path d="M82 38H64l5-4m-5 4l5 4" stroke-width="2"/>`,
};

export type DrawingName = keyof typeof DRAWINGS;

/** The drawing takes its colour from `currentColor`. */
export function buildDrawingSvg(name: DrawingName): string {
  return `<svg viewBox="0 0 96 56"><g fill="none" stroke="currentColor" stroke-width="6" stroke-linecap="round" stroke-linejoin="round">${DRAWINGS[name]}</g></svg>`;
}
