import type { PictureName } from '.';
import { getFoodTextPicture } from './pictureLookup';

/** The last word of each dish's name, in the singular. */
const DISH_WORDS: Partial<Record<PictureName, string>> = {
  cake: 'cake cheesecake sponge gateau torte traybake tiramisu roulade',
  cupcake: 'cupcake muffin',
  biscuits: 'biscuit cookie shortbread flapjack gingerbread cracker blondie',
  chocolate: 'brownie fudge truffle',
  pie: 'pie tart quiche crumble cobbler galette',
  pancake: 'pancake crepe crêpe pikelet fritter',
  waffle: 'waffle',
  doughnut: 'doughnut donut',
  pudding: 'pudding custard mousse trifle flan jelly',
  iceCream: 'sorbet gelato sundae lolly lollie popsicle',
  pastry: 'croissant pastry pastrie scone bun',
  bread: 'bread loaf roll focaccia sourdough toast brioche bagel',
  flatbread: 'flatbread naan pitta pita chapati roti',
  pasta: 'pasta spaghetti bolognese carbonara lasagne lasagna macaroni mac penne linguine gnocchi',
  pizza: 'pizza calzone',
  curry: 'curry korma masala dal dhal katsu biryani',
  noodles: 'noodle ramen pho udon mein',
  stew: 'stew soup casserole chowder hotpot tagine goulash broth',
  panDish: 'risotto paella fry bake gratin meatball',
  salad: 'salad slaw coleslaw',
  sandwich: 'sandwich sandwiche toastie',
  burger: 'burger cheeseburger slider',
  taco: 'taco nacho quesadilla',
  wrap: 'wrap burrito fajita enchilada',
  dumplings: 'dumpling gyoza',
  sushi: 'sushi',
  friedEgg: 'omelette omelet frittata shakshuka',
  bowl: 'porridge oatmeal granola muesli purée puree dip hummus',
  drink: 'smoothie milkshake lemonade',
  fries: 'frie wedge',
};

const PICTURE_BY_WORD = new Map(
  Object.entries(DISH_WORDS).flatMap(([name, words]) =>
    words.split(' ').map(word => [word, name as PictureName] as const)
  )
);

/** Returns the picture of the dish that `title` names: pizza for "Pizza with green salad". */
export function getRecipePicture(title: string): PictureName {
  const [dishName = ''] = title.toLowerCase().split(' with ');
  const picture = (dishName.match(/\p{L}+/gu) ?? [])
    .map(word => PICTURE_BY_WORD.get(word) ?? PICTURE_BY_WORD.get(word.replace(/s$/, '')))
    .findLast(Boolean);
  if (picture === 'cake' && dishName.includes('birthday')) {
    return 'birthdayCake';
  }
  return picture ?? getFoodTextPicture(dishName.split(' ').slice(-2).join(' '));
}
