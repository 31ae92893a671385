import { buildCircle, buildFill, buildPicture, buildStroke } from './svgMarkup';

/** Fluent Emoji's packaged foods each show an ingredient, which an unknown product may not have. */
export const PRODUCT_PICTURE = buildPicture(
  buildFill('#2F7FB5', 'M21 6l5-4v23.5L21 30Z'),
  buildFill('#AEDDFF', 'M6 6l5-4h15l-5 4Z'),
  buildFill('#50A9E0', 'M6 6h15v24H7.5A1.5 1.5 0 0 1 6 28.5Z'),
  buildCircle('#FFF3D1', 13.5, 13.5, 4.5),
  buildFill('#FFFFFF', 'M9 21h9v6H9Z'),
  buildStroke('#433B6B', 0.7, 'M10.5 22.5v3m1.200-3v3m1.800-3v3m1.200-3v3m1.800-3v3')
);
