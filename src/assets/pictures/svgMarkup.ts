/** SVG elements for a 32 × 32 view box, in the format of an Iconify icon. */
export interface PictureData {
  body: string;
}

export function buildFill(color: string, path: string): string {
  return `<path fill="${color}" d="${path}"/>`;
}

export function buildStroke(color: string, width: number, path: string): string {
  return `<path fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${path}"/>`;
}

export function buildCircle(color: string, x: number, y: number, radius: number): string {
  return `<circle fill="${color}" cx="${x}" cy="${y}" r="${radius}"/>`;
}

/** Returns one copy of `markup` for each SVG transform in `transforms`. */
export function buildCopies(markup: string, ...transforms: string[]): string {
  return transforms.map(transform => `<g transform="${transform}">${markup}</g>`).join('');
}

export function buildPicture(...elements: string[]): PictureData {
  return { body: elements.join('') };
}

export function buildRotatedPicture(degrees: number, ...elements: string[]): PictureData {
  return buildPicture(buildCopies(elements.join(''), `rotate(${degrees} 16 16)`));
}
