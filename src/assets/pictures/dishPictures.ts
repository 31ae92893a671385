import birthdayCake from '@iconify-icons/fluent-emoji-flat/birthday-cake';
import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import burrito from '@iconify-icons/fluent-emoji-flat/burrito';
import cookie from '@iconify-icons/fluent-emoji-flat/cookie';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import croissant from '@iconify-icons/fluent-emoji-flat/croissant';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import cupcake from '@iconify-icons/fluent-emoji-flat/cupcake';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import custard from '@iconify-icons/fluent-emoji-flat/custard';
import doughnut from '@iconify-icons/fluent-emoji-flat/doughnut';
import dumpling from '@iconify-icons/fluent-emoji-flat/dumpling';
import flatbread from '@iconify-icons/fluent-emoji-flat/flatbread';
import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import iceCream from '@iconify-icons/fluent-emoji-flat/ice-cream';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import pie from '@iconify-icons/fluent-emoji-flat/pie';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import shallowPanOfFood from '@iconify-icons/fluent-emoji-flat/shallow-pan-of-food';
import shortcake from '@iconify-icons/fluent-emoji-flat/shortcake';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import waffle from '@iconify-icons/fluent-emoji-flat/waffle';

/** Recipe art. A name that is a catalog food key is also the picture of that food. */
export const DISH_PICTURES = {
  birthdayCake,
  cake: shortcake,
  cupcake,
  biscuits: cookie,
  pie,
  pancake: pancakes,
  waffle,
  doughnut,
  pudding: custard,
  iceCream,
  pastry: croissant,
  bread,
  flatbread,
  pasta: spaghetti,
  pizza,
  curry: curryRice,
  noodles: steamingBowl,
  stew: potOfFood,
  panDish: shallowPanOfFood,
  salad: greenSalad,
  sandwich,
  burger: hamburger,
  taco,
  wrap: burrito,
  dumplings: dumpling,
  sushi,
  friedEgg: cooking,
  bowl: bowlWithSpoon,
  drink: cupWithStraw,
  fries: frenchFries,
};
