export const SNACKS = [
  // Little protein
  {
    id: 'apple-walnuts',
    name: 'Apple slices with walnuts',
    cuisine: 'British',
    foods: { apple: 1.5, walnuts: 10 },
    seasoning: 'cinnamon',
  },
  {
    id: 'taro-chips',
    name: 'Oven-baked taro chips',
    cuisine: 'Caribbean',
    foods: { taro: 110, rapeseedOil: 1.5 },
    seasoning: 'smoked paprika',
  },
  {
    id: 'fruit-salad',
    name: 'Pineapple, mango and mint salad',
    cuisine: 'Caribbean',
    foods: { pineapple: 160, mango: 120, grapes: 70 },
    seasoning: 'mint',
  },
  {
    id: 'pear-chocolate',
    name: 'Pear with dark chocolate',
    cuisine: 'French',
    foods: { pear: 1, chocolate: 20 },
  },

  // Little protein, more fat
  {
    id: 'guacamole',
    name: 'Guacamole with baked tortilla chips',
    cuisine: 'Mexican',
    foods: { avocado: 0.5, tortilla: 1, tomato: 40, oliveOil: 1, lemonJuice: 1 },
    seasoning: 'coriander and chilli',
  },
  {
    id: 'patatas-bravas',
    name: 'Patatas bravas',
    cuisine: 'Spanish',
    foods: { potato: 110, tomato: 60, oliveOil: 2.5 },
    seasoning: 'smoked paprika',
  },
  {
    id: 'raspberries-walnuts',
    name: 'Raspberries and walnuts',
    cuisine: 'British',
    foods: { raspberries: 100, walnuts: 25 },
  },
  {
    id: 'aubergine-dip',
    name: 'Smoky aubergine dip with rice cakes',
    cuisine: 'Greek',
    foods: { aubergine: 100, riceCake: 2, oliveOil: 2.5, lemonJuice: 1 },
    seasoning: 'smoked paprika and parsley',
  },

  // Moderate protein
  {
    id: 'spiced-chickpeas',
    name: 'Crunchy spiced chickpeas',
    cuisine: 'Indian',
    foods: { chickpeas: 100, rapeseedOil: 1 },
    seasoning: 'cumin and chilli',
  },
  {
    id: 'dates-pistachios',
    name: 'Dates with pistachios',
    cuisine: 'Middle Eastern',
    foods: { date: 5, pistachios: 20 },
  },
  {
    id: 'peanut-rice-cakes',
    name: 'Rice cakes with peanut butter',
    cuisine: 'American',
    foods: { riceCake: 2, peanutButter: 4 },
  },
  {
    id: 'mango-lassi',
    name: 'Mango lassi',
    cuisine: 'Indian',
    foods: { mango: 120, yogurt: 110, milk: 100 },
    seasoning: 'cardamom',
  },
  {
    id: 'orange-almonds',
    name: 'An orange and a handful of almonds',
    cuisine: 'Spanish',
    foods: { orange: 1, almonds: 25 },
  },

  // Rich in protein
  {
    id: 'edamame',
    name: 'Edamame with chilli and lemon',
    cuisine: 'Japanese',
    foods: { edamame: 160, lemonJuice: 1 },
    seasoning: 'chilli flakes',
  },
  {
    id: 'peach-yogurt',
    name: 'Greek yogurt with peach and honey',
    cuisine: 'Greek',
    foods: { fatFreeYogurt: 200, peach: 1, honey: 1 },
  },
  {
    id: 'almond-yogurt',
    name: 'Cinnamon yogurt with toasted almonds',
    cuisine: 'Greek',
    foods: { fatFreeYogurt: 190, almonds: 15 },
    seasoning: 'cinnamon',
  },
  {
    id: 'tofu-bites',
    name: 'Crispy baked tofu bites',
    cuisine: 'Chinese',
    foods: { tofu: 130, cucumber: 80 },
    seasoning: 'five-spice',
  },
  {
    id: 'cottage-cheese',
    name: 'Cottage cheese with pineapple',
    cuisine: 'American',
    foods: { cottageCheese: 180, pineapple: 100 },
  },
  {
    id: 'bean-dip',
    name: 'White bean and yogurt dip with cucumber',
    cuisine: 'Turkish',
    foods: { whiteBeans: 70, yogurt: 120, cucumber: 100, lemonJuice: 1 },
    seasoning: 'dill and black pepper',
  },
  {
    id: 'lettuce-cups',
    name: 'Chicken and mint lettuce cups',
    cuisine: 'Thai',
    foods: { chicken: 90, lettuce: 50, carrot: 40, sesameOil: 0.5, lemonJuice: 2 },
    seasoning: 'mint and chilli',
  },
];
