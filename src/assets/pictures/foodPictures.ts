import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import banana from '@iconify-icons/fluent-emoji-flat/banana';
import beans from '@iconify-icons/fluent-emoji-flat/beans';
import bellPepper from '@iconify-icons/fluent-emoji-flat/bell-pepper';
import blueberries from '@iconify-icons/fluent-emoji-flat/blueberries';
import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import butter from '@iconify-icons/fluent-emoji-flat/butter';
import carrot from '@iconify-icons/fluent-emoji-flat/carrot';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import cherries from '@iconify-icons/fluent-emoji-flat/cherries';
import chestnut from '@iconify-icons/fluent-emoji-flat/chestnut';
import chocolateBar from '@iconify-icons/fluent-emoji-flat/chocolate-bar';
import coconut from '@iconify-icons/fluent-emoji-flat/coconut';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import crab from '@iconify-icons/fluent-emoji-flat/crab';
import cucumber from '@iconify-icons/fluent-emoji-flat/cucumber';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import earOfCorn from '@iconify-icons/fluent-emoji-flat/ear-of-corn';
import egg from '@iconify-icons/fluent-emoji-flat/egg';
import eggplant from '@iconify-icons/fluent-emoji-flat/eggplant';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import garlic from '@iconify-icons/fluent-emoji-flat/garlic';
import glassOfMilk from '@iconify-icons/fluent-emoji-flat/glass-of-milk';
import grapes from '@iconify-icons/fluent-emoji-flat/grapes';
import honeyPot from '@iconify-icons/fluent-emoji-flat/honey-pot';
import kiwiFruit from '@iconify-icons/fluent-emoji-flat/kiwi-fruit';
import leafyGreen from '@iconify-icons/fluent-emoji-flat/leafy-green';
import lemon from '@iconify-icons/fluent-emoji-flat/lemon';
import lobster from '@iconify-icons/fluent-emoji-flat/lobster';
import mango from '@iconify-icons/fluent-emoji-flat/mango';
import melon from '@iconify-icons/fluent-emoji-flat/melon';
import onion from '@iconify-icons/fluent-emoji-flat/onion';
import oyster from '@iconify-icons/fluent-emoji-flat/oyster';
import peach from '@iconify-icons/fluent-emoji-flat/peach';
import peanuts from '@iconify-icons/fluent-emoji-flat/peanuts';
import pear from '@iconify-icons/fluent-emoji-flat/pear';
import pineapple from '@iconify-icons/fluent-emoji-flat/pineapple';
import potato from '@iconify-icons/fluent-emoji-flat/potato';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import redApple from '@iconify-icons/fluent-emoji-flat/red-apple';
import roastedSweetPotato from '@iconify-icons/fluent-emoji-flat/roasted-sweet-potato';
import shrimp from '@iconify-icons/fluent-emoji-flat/shrimp';
import squid from '@iconify-icons/fluent-emoji-flat/squid';
import strawberry from '@iconify-icons/fluent-emoji-flat/strawberry';
import sunflower from '@iconify-icons/fluent-emoji-flat/sunflower';
import tangerine from '@iconify-icons/fluent-emoji-flat/tangerine';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';
import watermelon from '@iconify-icons/fluent-emoji-flat/watermelon';
import wineGlass from '@iconify-icons/fluent-emoji-flat/wine-glass';

import type { FoodKey } from '@/domain/foods/types';

import { NUT_PICTURES } from './nutPictures';
import { PLANT_PICTURES } from './plantPictures';
import type { PictureData } from './svgMarkup';

/** Each name is a catalog food key. */
export const FOOD_PICTURES = {
  ...NUT_PICTURES,
  ...PLANT_PICTURES,
  milk: glassOfMilk,
  egg,
  peanut: peanuts,
  wheat: bread,
  fish,
  crustaceans: shrimp,
  molluscs: oyster,
  sulphites: wineGlass,
  crab,
  lobster,
  squid,
  chestnut,
  coconut,
  sunflower,
  legume: beans,
  corn: earOfCorn,
  rice: cookedRice,
  kiwi: kiwiFruit,
  banana,
  strawberry,
  apple: redApple,
  pear,
  peach,
  mango,
  avocado,
  orange: tangerine,
  lemon,
  blueberry: blueberries,
  grape: grapes,
  melon,
  watermelon,
  pineapple,
  cherry: cherries,
  tomato,
  carrot,
  broccoli,
  potato,
  sweetPotato: roastedSweetPotato,
  cucumber,
  spinach: leafyGreen,
  bellPepper,
  aubergine: eggplant,
  garlic,
  onion,
  chicken: poultryLeg,
  meat: cutOfMeat,
  cheese: cheeseWedge,
  butter,
  yogurt: bowlWithSpoon,
  honey: honeyPot,
  chocolate: chocolateBar,
} satisfies Partial<Record<FoodKey, PictureData>>;
