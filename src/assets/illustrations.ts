/** A stroked path in a 160 × 160 view box. `fill` names a theme role. */
interface Shape {
  path: string;
  fill?: 'surface' | 'tint' | 'solid';
}

function buildCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

function buildRectangle(x: number, y: number, width: number, height: number, radius = 8): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - radius * 2, height - radius * 2];
  return [
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

export const BACKDROP_PATH =
  'M84 6c40 1 71 30 70 72-1 45-30 77-75 76C36 153 5 125 6 82 7 38 40 5 84 6Z';

const POT: Shape[] = [
  { path: 'M43 88c-15-3-16 16-1 15M117 88c15-3 16 16 1 15' },
  { path: 'M47 80c-13 22-3 48 21 48h24c24 0 34-26 21-48Z', fill: 'surface' },
  { path: buildRectangle(40, 70, 80, 11, 5.5), fill: 'solid' },
  { path: 'M54 97c-1 8 2 15 9 18' },
];

const SHAPES = {
  pot: [
    { path: 'M80 70V54' },
    { path: 'M80 58c-14 2-24-6-24-19 14-2 24 5 24 19Z', fill: 'surface' },
    { path: 'M80 54c-1-17 10-27 28-25 0 17-11 27-28 25Z', fill: 'solid' },
    ...POT,
  ],
  error: [
    { path: 'M47 58c8-22 44-31 64-17Z', fill: 'surface' },
    { path: buildCircle(74, 30, 4), fill: 'solid' },
    { path: `${buildCircle(103, 58, 4)}${buildCircle(121, 52, 3)}`, fill: 'surface' },
    ...POT,
  ],
  recipes: [
    { path: 'M24 58v62h46c4 6 16 6 20 0h46V58Z', fill: 'solid' },
    { path: 'M80 54c-14-10-32-10-48-6v62c16-4 34-3 48 7Z', fill: 'surface' },
    { path: 'M80 54c14-10 32-10 48-6v62c-16-4-34-3-48 7Z', fill: 'surface' },
    { path: 'M47 62v10c0 10 16 10 16 0V62M55 62v37' },
    { path: 'M92 66c8-4 16-5 25-4M92 80c8-4 16-5 25-4M92 94c5-2 10-4 16-4' },
  ],
  barcode: [
    {
      path: 'M32 58V46q0-8 8-8h12M108 38h12q8 0 8 8v12M128 102v12q0 8-8 8h-12M52 122H40q-8 0-8-8v-12',
    },
    { path: buildRectangle(45, 52, 70, 56), fill: 'surface' },
    { path: 'M57 64v32M66 64v32M69 64v32M79 64v32M88 64v32M91 64v32M94 64v32M103 64v32' },
  ],
  camera: [
    { path: 'M60 56l7-13h26l7 13Z', fill: 'solid' },
    { path: buildRectangle(32, 55, 96, 64, 12), fill: 'surface' },
    { path: buildCircle(80, 87, 20), fill: 'tint' },
    { path: `${buildCircle(80, 87, 8)}${buildCircle(114, 68, 2)}`, fill: 'solid' },
  ],
  diary: [
    { path: buildRectangle(42, 32, 70, 96), fill: 'surface' },
    { path: 'M35 52h14M35 71h14M35 90h14M35 109h14M62 94h30M62 108h20' },
    { path: 'M78 78c-24-14-10-33 0-20 10-13 24 6 0 20Z', fill: 'tint' },
    { path: 'M128 66l10 5-22 44-11 8v-13Z', fill: 'solid' },
  ],
  ladder: [
    { path: 'M30 122v-22h32V80h32V60h32v62Z', fill: 'surface' },
    { path: 'M62 100v22M94 80v42M110 60V47' },
    { path: 'M110 50c-10 1-16-4-16-13 10-1 16 4 16 13Z', fill: 'surface' },
    { path: 'M110 47c0-11 7-18 19-17 0 11-7 18-19 17Z', fill: 'solid' },
    { path: 'M38 84c2-15 14-25 31-25M62 52l8 7-7 8' },
  ],
  spoon: [
    { path: 'M80 30c10 14 16 21 16 29a16 16 0 0 1-32 0c0-8 6-15 16-29Z', fill: 'surface' },
    { path: 'M73 60c0 4 3 7 7 7' },
    { path: 'M92 96l40-9c7-1 9 8 2 10l-44 8Z', fill: 'solid' },
    { path: 'M30 94h66c-2 18-16 28-33 28S32 112 30 94Z', fill: 'surface' },
    { path: 'M52 95v8M63 95v13M74 95v8' },
  ],
  medicines: [
    { path: buildRectangle(42, 52, 54, 74, 12), fill: 'surface' },
    { path: buildRectangle(50, 34, 38, 16, 4), fill: 'solid' },
    { path: 'M42 72h54v36H42Z', fill: 'tint' },
    { path: 'M69 81v18M60 90h18' },
    { path: 'M106 102V88a11 11 0 0 1 22 0v14Z', fill: 'surface' },
    { path: 'M106 102v13a11 11 0 0 0 22 0v-13Z', fill: 'solid' },
  ],
  cloud: [
    { path: 'M50 112a22 22 0 0 1-3-44 33 33 0 0 1 64-4 24 24 0 0 1-1 48Z', fill: 'surface' },
    { path: 'M69 98V70M60 78l9-9 9 9M91 70v28M82 90l9 9 9-9' },
  ],
  search: [
    { path: 'M92 100l8-8 25 23c6 7-3 16-10 10Z', fill: 'solid' },
    { path: buildCircle(72, 72, 34), fill: 'surface' },
    { path: 'M59 85c-4-19 8-29 28-28 2 19-8 31-28 28Z', fill: 'tint' },
    { path: 'M55 89l19-19' },
  ],
  phone: [
    { path: buildRectangle(50, 30, 56, 100, 12), fill: 'surface' },
    { path: 'M71 40h14M118 64c6 9 6 21 0 30M128 56c10 14 10 32 0 46' },
    { path: 'M78 96c-30-18-13-41 0-25 13-16 30 7 0 25Z', fill: 'solid' },
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof SHAPES;

export const ILLUSTRATIONS: Record<IllustrationName, Shape[]> = SHAPES;
