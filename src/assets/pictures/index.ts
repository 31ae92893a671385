import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';

import { DISH_PICTURES } from './dishPictures';
import { FOOD_PICTURES } from './foodPictures';
import { PRODUCT_PICTURE } from './productPicture';
import { TOOL_PICTURES } from './toolPictures';

export const PICTURES = {
  ...FOOD_PICTURES,
  ...DISH_PICTURES,
  ...TOOL_PICTURES,
  genericFood: forkAndKnifeWithPlate,
  genericProduct: PRODUCT_PICTURE,
};

export type PictureName = keyof typeof PICTURES;

export function buildPictureSvg(name: PictureName): string {
  return `<svg viewBox="0 0 32 32">${PICTURES[name].body}</svg>`;
}
