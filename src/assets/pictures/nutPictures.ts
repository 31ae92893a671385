import {
  buildCircle,
  buildCopies,
  buildFill,
  buildPicture,
  buildRotatedPicture,
  buildStroke,
} from './svgMarkup';

const almond = buildRotatedPicture(
  35,
  buildFill(
    '#D3883E',
    'M15 1.6a1.5 1.5 0 0 1 2 0c4.5 4.2 8 11.4 8 18.4 0 6.3-4 10.5-9 10.5S7 26.3 7 20c0-7 3.5-14.2 8-18.4Z'
  ),
  buildStroke(
    '#A8602F',
    1.1,
    'M16 7v9m0 3v8M13 9.5c-2 4.5-3 10-1.3 15.5M19 9.5c1 2.3 1.7 4.7 2 7m.2 3c0 2-.3 3.8-.9 5.5'
  )
);

const cashew = buildPicture(
  buildFill(
    '#E5A455',
    'M12.5 3.5c3-1 6 .8 6 3.8s-4 4-4 8c0 3.2 2.5 4.5 5 4 2-.4 3-1.8 5.5-1.5 3 .4 4.8 3.4 3.5 6.3C26.8 28 22 29.5 17 29 9 28.2 3.5 23 3.5 15.5c0-5.8 3.8-10.3 9-12Z'
  ),
  buildFill(
    '#FFCE7C',
    'M12.5 3.5c3-1 6 .8 6 3.8s-4 4-4 8c0 3.2 2.5 4.5 5 4 2-.4 3-1.8 5.5-1.5 2.3.3 3.9 2.2 3.9 4.3-2 3.6-6.4 4.8-10.9 4.4C11 25.8 6 21.5 6 15c0-5 2.5-9.3 6.5-11.5Z'
  ),
  buildStroke('#FFE9C2', 1.6, 'M13 7.5c-2.2 1.7-3.5 4.2-3.6 7')
);

const hazelnut = buildRotatedPicture(
  20,
  buildFill(
    '#B5622F',
    'M16 5c7 0 12 4.5 12 11 0 6.3-5.3 11-10.8 13.7a2.7 2.7 0 0 1-2.4 0C9.3 27 4 22.3 4 16 4 9.5 9 5 16 5Z'
  ),
  buildStroke('#8C4726', 1.1, 'M16 16v9M22 15.5c0 3-.8 5.5-2.2 7.8'),
  buildStroke('#D98E4F', 1.6, 'M8.7 16c.1 2.5 1 4.6 2.6 6.4'),
  buildFill(
    '#E8BC80',
    'M5 11.2C6.2 6 10.5 3 16 3s9.8 3 11 8.2l-3.2-.8-2.3 2.2-2.8-1.4L16 13l-2.7-1.8-2.8 1.4-2.3-2.2Z'
  )
);

const walnut = buildPicture(
  buildFill(
    '#D39A5C',
    'M16 2c1 0 1.6 1.2 3 1.6C25 5.3 28.5 10.5 28.5 17c0 7.5-5.5 13-12.5 13S3.5 24.5 3.5 17C3.5 10.5 7 5.3 13 3.6c1.4-.4 2-1.6 3-1.6Z'
  ),
  buildStroke('#E8BC80', 3.6, 'M16 4.2V28'),
  buildStroke('#7D4533', 1.1, 'M16 3v26.3'),
  buildCopies(
    buildStroke(
      '#9C6238',
      1.2,
      'M11.8 7.5c-2.8.8-.5 3.2-3.6 4.2M12 12.5c-2.5 1.3.3 3.7-1.7 5.2M7 15c-1.2 2 1.3 3.2.4 5.5M12 21c-3 .5-.4 3.2-1.4 4.7'
    ),
    'scale(1)',
    'matrix(-1 0 0 1 32 0)'
  )
);

const pecan = buildRotatedPicture(
  35,
  buildFill(
    '#A85A32',
    'M16 1c1.2 0 2 .6 2.5 1.5C23 3 25 9 25 16c0 8-2.5 14.5-6.3 14.5-1.2 0-2-.6-2.7-1.5-.7.9-1.5 1.5-2.7 1.5C9.5 30.5 7 24 7 16c0-7 2-13 6.5-13.5C14 1.6 14.8 1 16 1Z'
  ),
  buildStroke('#66341F', 1.5, 'M13.5 5.5c-1 7-1 14-.2 21M18.5 5.5c1 7 1 14 .2 21'),
  buildStroke('#D3883E', 1, 'M16 6v18M10 11c-.6 3.3-.6 6.7 0 10M22 11c.6 3.3.6 6.7 0 10')
);

const pistachio = buildRotatedPicture(
  25,
  buildFill('#86C232', 'M16 2.5c4 0 7 5.5 7 12S20 26 16 26 9 21 9 14.5s3-12 7-12Z'),
  buildFill(
    '#96566B',
    'M16 2.5c3.6 0 6.4 4.5 6.9 10.2L18 17c1-4-1.7-5-.9-8C17.7 6.5 17.5 4.5 16 2.5Z'
  ),
  buildFill(
    '#DDAE6E',
    'M23 5c2.3 3.3 3.5 7.7 3.5 12.5C26.5 25 22 30 16 30l-1-5c3.5-5 6.5-12 8-20Z'
  ),
  buildFill('#F2CE96', 'M9 5C6.7 8.3 5.5 12.7 5.5 17.5 5.5 25 10 30 16 30c2-8-2-18-7-25Z')
);

const brazilNut = buildPicture(
  buildFill(
    '#EBC688',
    'M3 26C3.5 14 13 4 26 3.2c2.3-.1 3.5 1.3 3 3.5C26.5 19 18 27.5 6 29c-2 .2-3.1-1-3-3Z'
  ),
  buildFill(
    '#8A5239',
    'M28.5 4.2c.6.6.7 1.5.5 2.5C26.5 19 18 27.5 6 29c-1 .1-1.9-.2-2.4-.8L9 23l3-.5 2-4.5 4-1.2 1.7-4.3 3.8-1.8Z'
  ),
  buildFill(
    '#A56953',
    'M7.3 14.3a24 24 0 0 1 8-7.9l.4 3-3.2 1.8-1.2 3.3ZM19.5 4.4c1.4-.5 2.8-.8 4.3-1L22 6.8Z'
  ),
  buildStroke('#6D4534', 1, 'M24 14.5c-2.3 4.2-5.6 7.5-10 9.8')
);

const macadamia = buildPicture(
  buildCircle('#8A5239', 16, 16, 13.5),
  buildCircle('#5E3624', 16, 15, 10.5),
  buildCircle('#FFE5B4', 16, 14.5, 8.7),
  buildStroke('#FFF8E8', 1.6, 'M11 12.5a5.5 5.5 0 0 1 4-3.5'),
  buildFill('#A8653F', 'M2.6 17.5 8 21l3.5-1.5L16 22.5l4.5-3L24 21l5.4-3.5a13.5 13.5 0 0 1-26.8 0Z')
);

/** Fluent Emoji's only nut is a chestnut, which is not one of the regulated tree nuts. */
const treeNuts = buildPicture(
  buildCopies(walnut.body, 'translate(7 .3) scale(.56)'),
  buildCopies(almond.body, 'translate(.3 14.5) scale(.54)'),
  buildCopies(cashew.body, 'translate(32 15.3) scale(-.52 .52)')
);

export const NUT_PICTURES = {
  treeNuts,
  almond,
  cashew,
  hazelnut,
  walnut,
  pecan,
  pistachio,
  brazilNut,
  macadamia,
};
