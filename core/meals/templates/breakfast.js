export const BREAKFASTS = [
  // Little protein
  {
    id: 'mango-sticky-rice',
    name: 'Mango with coconut sticky rice',
    cuisine: 'Thai',
    foods: { stickyRice: 220, mango: 150, coconutMilk: 50, sesameSeeds: 1 },
  },
  {
    id: 'mushroom-congee',
    name: 'Ginger and mushroom congee',
    cuisine: 'Chinese',
    foods: { whiteRice: 220, mushrooms: 50, carrot: 40, sesameOil: 2.5 },
    seasoning: 'ginger, chives and white pepper',
  },
  {
    id: 'apple-rice',
    name: 'Warm cinnamon rice with apple and walnuts',
    cuisine: 'British',
    foods: { whiteRice: 150, apple: 1, raisins: 15, walnuts: 15, honey: 1 },
    seasoning: 'cinnamon',
  },
  {
    id: 'fried-plantain',
    name: 'Fried plantain with tomato and pepper relish',
    cuisine: 'West African',
    foods: { plantain: 230, tomato: 80, redPepper: 50, onion: 30, rapeseedOil: 2.5 },
    seasoning: 'ginger and chilli',
  },
  {
    id: 'peach-polenta',
    name: 'Soft polenta with honeyed peach',
    cuisine: 'Italian',
    foods: { polenta: 300, peach: 1, honey: 2, walnuts: 15 },
    seasoning: 'vanilla',
  },

  // Little protein, more fat
  {
    id: 'avocado-tacos',
    name: 'Avocado and tomato breakfast tacos',
    cuisine: 'Mexican',
    foods: { tortilla: 3, avocado: 1, tomato: 80, oliveOil: 1, lemonJuice: 1 },
    seasoning: 'coriander and chilli',
  },
  {
    id: 'potato-hash',
    name: 'Potato and red pepper hash',
    cuisine: 'Spanish',
    foods: { potato: 200, redPepper: 70, onion: 40, olives: 20, oliveOil: 4.5 },
    seasoning: 'smoked paprika and parsley',
  },
  {
    id: 'garlic-rice',
    name: 'Garlic fried rice with tomato and avocado',
    cuisine: 'Filipino',
    foods: { whiteRice: 130, avocado: 0.5, tomato: 80, garlic: 2, rapeseedOil: 3.5 },
    seasoning: 'black pepper',
  },
  {
    id: 'walnut-porridge',
    name: 'Raspberry and walnut porridge',
    cuisine: 'British',
    foods: { porridge: 260, walnuts: 30, raspberries: 80 },
    seasoning: 'cinnamon',
  },

  // Moderate protein
  {
    id: 'banana-porridge',
    name: 'Banana and peanut butter porridge',
    cuisine: 'British',
    foods: { porridge: 250, milk: 100, banana: 1, peanutButter: 3 },
    seasoning: 'cinnamon',
  },
  {
    id: 'avocado-toast',
    name: 'Egg and avocado on toast, with an orange',
    cuisine: 'Australian',
    foods: { bread: 1, boiledEgg: 1, avocado: 0.5, pumpkinSeeds: 15, orange: 1 },
    seasoning: 'chilli flakes and black pepper',
  },
  {
    id: 'huevos-rancheros',
    name: 'Huevos rancheros with black beans',
    cuisine: 'Mexican',
    foods: { egg: 2, tortilla: 2, blackBeans: 100, tomato: 100 },
    seasoning: 'cumin, coriander and chilli',
  },
  {
    id: 'pear-millet',
    name: 'Creamy millet with pear and almonds',
    cuisine: 'Eastern European',
    foods: { millet: 160, milk: 150, pear: 0.5, almonds: 20 },
    seasoning: 'cardamom',
  },
  {
    id: 'beans-on-toast',
    name: 'Tomato and herb beans on toast',
    cuisine: 'British',
    foods: { whiteBeans: 170, bread: 1, tomato: 150, garlic: 1, oliveOil: 2 },
    seasoning: 'thyme and smoked paprika',
  },
  {
    id: 'ricotta-toast',
    name: 'Ricotta toast with strawberries and pistachios',
    cuisine: 'Italian',
    foods: { bread: 2, ricotta: 90, strawberries: 120, pistachios: 15, honey: 1 },
  },
  {
    id: 'shakshuka',
    name: 'Shakshuka with chickpeas',
    cuisine: 'North African',
    foods: { egg: 2, chickpeas: 110, tomato: 150, redPepper: 60, oliveOil: 0.5 },
    seasoning: 'cumin and paprika',
  },

  // Rich in protein
  {
    id: 'blueberry-yogurt',
    name: 'Greek yogurt with blueberries, banana and almonds',
    cuisine: 'Greek',
    foods: { fatFreeYogurt: 300, blueberries: 80, banana: 0.5, almonds: 20, honey: 1 },
  },
  {
    id: 'tofu-scramble',
    name: 'Mexican tofu scramble with black beans',
    cuisine: 'Mexican',
    foods: { tofu: 170, blackBeans: 110, tomato: 80, spinach: 40 },
    seasoning: 'turmeric, cumin and chilli',
  },
  {
    id: 'yogurt-porridge',
    name: 'Porridge with Greek yogurt and strawberries',
    cuisine: 'British',
    foods: { porridge: 220, fatFreeYogurt: 220, strawberries: 80, almonds: 15 },
    seasoning: 'cinnamon',
  },
  {
    id: 'frittata',
    name: 'Spinach and potato frittata',
    cuisine: 'Italian',
    foods: { egg: 2, eggWhite: 4, potato: 150, spinach: 50, tomato: 80 },
    seasoning: 'basil and black pepper',
  },
  {
    id: 'raspberry-yogurt',
    name: 'Greek yogurt with raspberries and toasted seeds',
    cuisine: 'Greek',
    foods: { fatFreeYogurt: 340, raspberries: 50, pumpkinSeeds: 30 },
    seasoning: 'vanilla',
  },
  {
    id: 'turkish-eggs',
    name: 'Turkish eggs with garlic yogurt and white beans',
    cuisine: 'Turkish',
    foods: { boiledEgg: 1, yogurt: 250, whiteBeans: 100, garlic: 1 },
    seasoning: 'dill and chilli flakes',
  },

  // With fish or meat
  {
    id: 'turkey-hash',
    name: 'Turkey and sweet potato hash',
    cuisine: 'American',
    foods: { turkey: 130, sweetPotato: 130, redPepper: 50, spinach: 30, oliveOil: 2 },
    seasoning: 'smoked paprika',
  },
  {
    id: 'kedgeree',
    name: 'Kedgeree with cod and peas',
    cuisine: 'British',
    foods: { cod: 90, brownRice: 140, boiledEgg: 1, peas: 50, rapeseedOil: 1 },
    seasoning: 'turmeric, cumin and parsley',
  },
  {
    id: 'chicken-congee',
    name: 'Chicken and ginger congee',
    cuisine: 'Chinese',
    foods: { chicken: 120, whiteRice: 130, pakChoi: 80, sesameOil: 1.5 },
    seasoning: 'ginger, chives and white pepper',
  },
];
