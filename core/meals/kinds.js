const WHEAT = ['gluten', 'wheat'];

/**
 * What a food means for whoever eats it. These marks are model-labelled, and have had no clinical review.
 *
 * - `allergens`: what it holds, or as sold usually holds.
 * - `isAnimal`: fish, meat, or usually made with them, so not for vegetarians.
 * - `pregnancy`: 'avoid' is never offered then, and 'limit' on two days of the week.
 * - `isHardToFind`: many shops lack it, so it is offered mainly where nothing else fits.
 * - `staple`: what it would be dull to meet in two meals of one day.
 */
export const KINDS = {
  plain: {},

  rice: { staple: 'rice' },
  riceNoodles: { staple: 'noodles' },
  maize: { staple: 'maize' },
  oats: { allergens: ['gluten'] },
  barley: { allergens: ['gluten'], staple: 'barley' },
  wheat: { allergens: WHEAT, staple: 'wheat' },
  pasta: { allergens: WHEAT, staple: 'noodles' },
  eggNoodles: { allergens: [...WHEAT, 'eggs'], staple: 'noodles' },
  bread: { allergens: [...WHEAT, 'soya'], staple: 'bread' },
  flatbread: { allergens: WHEAT, staple: 'bread' },

  pulse: { staple: 'pulses' },
  edamame: { allergens: ['soya'], staple: 'edamame' },
  tofu: { allergens: ['soya'], staple: 'tofu' },
  tempeh: { allergens: ['soya'], staple: 'tempeh' },
  soySauce: { allergens: [...WHEAT, 'soya'] },

  milk: { allergens: ['milk'] },
  yogurt: { allergens: ['milk'], staple: 'yogurt' },
  cheese: { allergens: ['milk'], staple: 'cheese' },
  softCheese: { allergens: ['milk'], pregnancy: 'avoid', staple: 'cheese' },
  rennetCheese: { allergens: ['milk'], isAnimal: true },
  egg: { allergens: ['eggs'], staple: 'egg' },

  fish: { allergens: ['fish'], isAnimal: true, staple: 'fish' },
  oilyFish: { allergens: ['fish'], isAnimal: true, pregnancy: 'limit', staple: 'fish' },
  tuna: { allergens: ['fish'], isAnimal: true, pregnancy: 'avoid', staple: 'fish' },
  shellfish: { allergens: ['shellfish'], isAnimal: true, staple: 'fish' },
  poultry: { isAnimal: true, staple: 'poultry' },
  meat: { isAnimal: true, staple: 'meat' },

  potato: { staple: 'potato' },
  taro: { isHardToFind: true, staple: 'taro' },
  plantain: { staple: 'banana' },
  banana: { staple: 'banana' },
  mango: { staple: 'mango' },
  apple: { staple: 'apple' },
  avocado: { staple: 'avocado' },
  aubergine: { staple: 'aubergine' },
  mushrooms: { staple: 'mushrooms' },
  coconut: { staple: 'coconut' },

  treeNuts: { allergens: ['tree nuts'], staple: 'nuts' },
  peanuts: { allergens: ['peanuts'], staple: 'peanuts' },
  sesame: { allergens: ['sesame'] },
  tahini: { allergens: ['sesame'], pregnancy: 'avoid' },
  chocolate: { allergens: ['milk', 'soya'] },
};
