import {
  buildCircle,
  buildCopies,
  buildFill,
  buildPicture,
  buildRotatedPicture,
  buildStroke,
} from './svgMarkup';

const SOYBEAN =
  buildStroke('#E3B45C', 5.8, 'M-.8 0H.8') + buildStroke('#FFE5B4', 1, 'M-1.5-1.2Q0-1.9 1-1.4');

const soy = buildPicture(
  buildStroke('#44911B', 1.6, 'M24 5c1-1.5 2.3-2.3 4-2.3'),
  buildFill(
    '#6DAE2E',
    'M25 4c1.5 4.5-.3 9-4.5 10-.7 3.3-3 5.5-6.3 6.2C12.5 24.5 7.5 26 2 25c1-1.3.8-2.7.9-4.3.2-3.2 2.1-5.6 5.1-6.3.6-3.4 3-5.8 6.3-6.3C16 4 20.5 2.8 25 4Z'
  ),
  buildCircle('#A5D85A', 19.8, 8.8, 3),
  buildCircle('#A5D85A', 14.1, 14.2, 3),
  buildCircle('#A5D85A', 8.4, 19.7, 3),
  buildCopies(
    SOYBEAN,
    'translate(25 19.7)',
    'translate(19 26.3) rotate(80)',
    'translate(26.6 26.8) rotate(-70)'
  )
);

const pea = buildRotatedPicture(
  -35,
  buildFill('#44911B', 'M0 14c5-3 10-4.5 16-4.5S27 11 31 14c-2 6-8 9.5-15 9.5S3 20 0 14Z'),
  buildFill('#2C6B14', 'M3 14.5c8-3.7 17-3.7 25.5 0-6 6.8-19 6.8-25.5 0Z'),
  buildCircle('#86D72F', 7.8, 15.2, 2.4),
  buildCircle('#86D72F', 13.1, 15.5, 3),
  buildCircle('#86D72F', 19, 15.5, 3),
  buildCircle('#86D72F', 24.2, 15.2, 2.4),
  buildStroke('#44911B', 1.6, 'M30 14c1.2-.3 2-1.2 2-2.5')
);

const SESAME_SEED =
  buildFill('#D39A4E', 'M0-5.2c1.7 0 3.3 4 3.3 6.5S1.8 5 0 5-3.3 3.8-3.3 1.3-1.7-5.2 0-5.2Z') +
  buildFill('#F3CC8A', 'M0-4.2c1 0 2.3 3.4 2.3 5.4S1.3 4 0 4-2.3 3.2-2.3 1.2-1-4.2 0-4.2Z');

const sesame = buildPicture(
  buildCopies(
    SESAME_SEED,
    'translate(16 16) rotate(20) scale(.9)',
    'translate(10.5 6.8) rotate(-35) scale(.9)',
    'translate(21.5 6.5) rotate(50) scale(.9)',
    'translate(5.8 16) rotate(10) scale(.9)',
    'translate(26 16) rotate(-20) scale(.9)',
    'translate(10.5 25.5) rotate(65) scale(.9)',
    'translate(21.5 25.5) rotate(-45) scale(.9)'
  )
);

const CELERY_LEAF_PATH =
  'M0 4C-3 4-5.3 2-5-.5l2 .2c-1-1.5-.8-3 0-4l1.5 1C-1.4-4.5-.8-5.5 0-6c.8.5 1.4 1.5 1.5 2.7l1.5-1c.8 1 1 2.5 0 4l2-.2C5.3 2 3 4 0 4Z';

const celery = buildRotatedPicture(
  30,
  buildCopies(
    buildFill('#44911B', CELERY_LEAF_PATH),
    'translate(10 8) rotate(-35)',
    'translate(22 8) rotate(35)'
  ),
  buildCopies(buildFill('#5DB024', CELERY_LEAF_PATH), 'translate(16 6)'),
  buildStroke(
    '#86C93F',
    3.6,
    'M11.7 12c1 5 .3 10 .8 14.5.2 1.7 1.5 2.5 3.5 2.5s3.3-.8 3.5-2.5c.5-4.5-.2-9.5.8-14.5'
  ),
  buildFill(
    '#B9E36B',
    'M14.3 10a1.7 1.7 0 0 1 3.4 0c0 7 1.3 13 1.3 18 0 2-1 2.8-3 2.8S13 30 13 28c0-5 1.3-11 1.3-18Z'
  ),
  buildStroke('#86C93F', 0.7, 'M15.5 16 15 28M16.5 16l.5 12')
);

const LUPIN_LEAFLET = buildFill('#44911B', 'M0 0c-1.6-2-1.6-5 0-7 1.6 2 1.6 5 0 7Z');
const LUPIN_FLOWER_ROW =
  buildCircle('#8D65C5', -3.2, 0, 2.3) +
  buildCircle('#8D65C5', 3.2, 0, 2.3) +
  buildCircle('#B99AE8', 0, 0.6, 2.3);
const LUPIN_BEAN = buildCircle('#E9A825', 0, 0, 3.7) + buildCircle('#FCD53F', -0.3, -0.3, 2.9);

const lupin = buildPicture(
  buildStroke('#44911B', 1.4, 'M12 18v11.3'),
  buildCopies(
    LUPIN_LEAFLET,
    ...[-88, -45, 45, 88].map(degrees => `translate(12 28) rotate(${degrees}) scale(1.15)`)
  ),
  buildCopies(
    LUPIN_FLOWER_ROW,
    'translate(12 17.8) scale(1.15)',
    'translate(12 13.2)',
    'translate(12 9.2) scale(.85)',
    'translate(12 5.9) scale(.66)',
    'translate(12 3.4) scale(.45)'
  ),
  buildCopies(LUPIN_BEAN, 'translate(24.5 18.8)', 'translate(26 26.3)')
);

const mustard = buildPicture(
  buildFill('#E9A825', 'M15.2 2h1.6l1.4 5.5h-4.4Z'),
  buildFill(
    '#F9C23C',
    'M12 10h8c2.2 1 3.5 3 3.5 5.5V27a3 3 0 0 1-3 3h-9a3 3 0 0 1-3-3V15.5C8.5 13 9.8 11 12 10Z'
  ),
  buildFill('#D3883E', 'M12.7 7h6.6a1.2 1.2 0 0 1 1.2 1.2v2.3h-9V8.2A1.2 1.2 0 0 1 12.7 7Z'),
  buildFill(
    '#FFF3D1',
    'M12 16h8a1.5 1.5 0 0 1 1.5 1.5v7A1.5 1.5 0 0 1 20 26h-8a1.5 1.5 0 0 1-1.5-1.5v-7A1.5 1.5 0 0 1 12 16Z'
  ),
  buildCircle('#D3883E', 16, 19.2, 1.5),
  buildCircle('#8A5239', 14.1, 22.5, 1.5),
  buildCircle('#E9A825', 17.9, 22.5, 1.5)
);

const GRAIN_PAIR =
  buildStroke('#E9A825', 0.7, 'M-5-5l-1.2-4M5-5l1.2-4') +
  buildFill('#F9C23C', 'M0 0c-4 0-5.5-2.5-5.5-6C-2-6 0-3.5 0 0Z') +
  buildFill('#E39A2D', 'M0 0c4 0 5.5-2.5 5.5-6C2-6 0-3.5 0 0Z');

/** Fluent Emoji's only cereal plant is rice, which has no gluten. */
const gluten = buildRotatedPicture(
  35,
  buildStroke('#D3883E', 1.4, 'M16 8v24'),
  buildFill('#F9C23C', 'M16 0c3 3 3 6 0 9-3-3-3-6 0-9Z'),
  buildCopies(GRAIN_PAIR, ...[12.5, 17, 21.5, 26].map(y => `translate(16 ${y})`))
);

export const PLANT_PICTURES = { soy, pea, sesame, celery, lupin, mustard, gluten };
