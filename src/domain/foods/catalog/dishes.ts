import type { FoodTable } from './foodDefinition';

export const DISHES = {
  // A dish needs an entry when the words of its name hide an ingredient: tuna salad has mayonnaise.
  salad: { mayContain: ['vegetable', 'egg', 'milk', 'mustard'] },
  potatoSalad: {
    aliases: 'Russian salad',
    contains: ['potato'],
    mayContain: ['mayonnaise', 'milk', 'celery'],
  },
  eggSalad: {
    aliases: 'devilled eggs, deviled eggs',
    contains: ['mayonnaise'],
    mayContain: ['celery'],
  },
  tunaSalad: { contains: ['tuna'], mayContain: ['mayonnaise', 'celery'] },
  chickenSalad: {
    aliases: 'coronation chicken',
    contains: ['chicken'],
    mayContain: ['mayonnaise', 'celery', 'treeNuts', 'milk'],
  },
  waldorfSalad: {
    name: 'Waldorf salad',
    contains: ['walnut', 'celery', 'apple', 'mayonnaise'],
    mayContain: ['milk'],
  },
  greekSalad: { name: 'Greek salad', contains: ['feta', 'tomato', 'cucumber', 'olive'] },
  caprese: { contains: ['mozzarella', 'tomato', 'basil'] },
  prawnCocktail: {
    aliases: 'shrimp cocktail',
    contains: ['prawn'],
    mayContain: ['marieRoseSauce'],
  },
  prawnToast: { aliases: 'shrimp toast', contains: ['prawn', 'bread', 'sesame'] },
  crabCake: { contains: ['crab'], mayContain: ['wheat', 'mayonnaise', 'milk', 'fish', 'celery'] },
  scotchEgg: { name: 'Scotch egg', contains: ['egg', 'sausage', 'breadcrumbs'] },
  eggsBenedict: {
    name: 'eggs Benedict',
    contains: ['egg', 'hollandaise', 'buns'],
    mayContain: ['pork'],
  },
  friedChicken: {
    aliases: 'karaage, crispy chicken',
    contains: ['chicken'],
    mayContain: ['wheat', 'milk', 'egg', 'soy', 'celery'],
  },
  orangeChicken: {
    aliases: "General Tso's",
    contains: ['chicken'],
    mayContain: ['orange', 'soySauce', 'egg', 'sesame', 'peanut', 'corn'],
  },
  tandooriChicken: { aliases: 'chicken tikka', contains: ['chicken', 'yogurt', 'spice'] },
  friedOnions: {
    aliases: 'crispy onions, fried shallots, crispy shallots',
    contains: ['onion'],
    mayContain: ['wheat'],
  },
  onionRings: { contains: ['onion'], mayContain: ['wheat', 'milk', 'egg'] },
  pakora: {
    aliases: 'bhaji, bhajia, sev, boondi, dhokla, socca, farinata',
    contains: ['chickpea'],
    mayContain: ['wheat', 'onion', 'spice'],
  },
  croquette: {
    aliases: 'arancini, croqueta',
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'potato'],
  },
  garlicBread: { aliases: 'Texas toast', contains: ['bread', 'garlic'] },
  cheeseStraws: {
    aliases: 'mozzarella sticks, Welsh rarebit, croque monsieur, grilled cheese',
    contains: ['cheese', 'wheat'],
    mayContain: ['egg', 'mustard'],
  },
  quesadilla: { aliases: 'enchilada, pupusa', contains: ['cheese', 'tortilla'] },
  tamale: { contains: ['corn'], mayContain: ['pork', 'milk'] },
  spanakopita: {
    aliases: 'börek, burek',
    contains: ['filoPastry', 'feta', 'spinach'],
    mayContain: ['egg'],
  },
  gratin: {
    aliases: `dauphinoise, scalloped potatoes, tartiflette, moussaka, poutine, stroganoff,
      colcannon`,
    contains: ['milk'],
    mayContain: ['wheat', 'egg', 'potato'],
  },
  creamedCorn: { aliases: 'cream-style corn', contains: ['corn'], mayContain: ['milk'] },
  creamedSpinach: { contains: ['spinach', 'milk'], mayContain: ['wheat'] },
  carbonara: {
    aliases: 'carbonara sauce',
    contains: ['egg', 'hardCheese', 'pork'],
    mayContain: ['wheat'],
  },
  risotto: { contains: ['rice'], mayContain: ['milk', 'stock', 'wine'] },
  friedRice: {
    aliases: 'nasi goreng',
    contains: ['rice'],
    mayContain: ['egg', 'soySauce', 'sesame', 'prawn', 'pea'],
  },
  pilaf: {
    aliases: 'pilau, pulao, biryani, jollof, jambalaya, Rice-A-Roni',
    contains: ['rice'],
    mayContain: ['milk', 'treeNuts', 'stock', 'spice'],
  },
  kedgeree: { contains: ['rice', 'fish', 'egg'], mayContain: ['milk', 'spice'] },
  sushi: {
    aliases: 'maki, nigiri, California roll',
    contains: ['rice'],
    mayContain: ['seafood', 'soySauce', 'egg', 'sesame', 'seaweed'],
  },
  sashimi: { aliases: 'ceviche, brandade', contains: ['fish'], mayContain: ['shellfish'] },
  padThai: {
    name: 'pad Thai',
    contains: ['riceNoodles'],
    mayContain: ['peanut', 'egg', 'fish', 'prawn', 'soySauce'],
  },
  gumbo: { aliases: 'étouffée', mayContain: ['wheat', 'celery', 'shellfish', 'okra', 'meat'] },
  gazpacho: {
    aliases: 'salmorejo',
    contains: ['tomato'],
    mayContain: ['wheat', 'almond', 'cucumber', 'bellPepper', 'garlic', 'sulphites'],
  },
  ratatouille: {
    contains: ['tomato', 'aubergine', 'courgette'],
    mayContain: ['bellPepper', 'onion', 'garlic'],
  },
  caponata: { contains: ['aubergine', 'celery'], mayContain: ['tomato', 'pineNut', 'sulphites'] },
  indianSweets: {
    name: 'Indian sweets',
    aliases: 'barfi, burfi, ladoo, laddu, gulab jamun, rasgulla, rasmalai, peda, jalebi, mithai',
    contains: ['milk'],
    mayContain: ['treeNuts', 'wheat', 'chickpea'],
  },
  scrambledEggs: { contains: ['egg'], mayContain: ['milk'] },
  nutRoast: {
    aliases: 'nut loaf',
    contains: ['nuts'],
    mayContain: ['wheat', 'egg', 'milk', 'soy', 'celery'],
  },
  roastedSeaweed: {
    aliases: 'seasoned seaweed, seaweed snack, seaweed salad',
    contains: ['seaweed'],
    mayContain: ['sesame', 'soySauce'],
  },
  cornDog: { contains: ['corn', 'wheat', 'sausage'], mayContain: ['egg', 'milk'] },
  hushPuppy: { contains: ['corn', 'wheat'], mayContain: ['egg', 'milk', 'onion'] },
} as const satisfies FoodTable;
