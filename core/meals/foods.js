import { KINDS } from './kinds.js';
import { cups, halves, ounces, poured, spoons, whole } from './measures.js';

/**
 * Nutrients are per 100 g, from the USDA National Nutrient Database for Standard Reference, Release 28
 * (public domain). Braces in a name hold its plural ending.
 *
 * USDA number, name, kcal, protein g, fat g, carbohydrate g, sugars g, sodium mg, potassium mg, measure, kind
 */
const TABLE = {
  // Grains
  whiteRice: ['20045', 'white rice, cooked', 130, 2.69, 0.28, 28.17, 0.05, 1, 35, cups(158), 'rice'],
  brownRice: ['20037', 'brown rice, cooked', 123, 2.74, 0.97, 25.58, 0.24, 4, 86, cups(202), 'rice'],
  stickyRice: ['20055', 'sticky rice, cooked', 97, 2.02, 0.19, 21.09, 0.05, 5, 10, cups(174), 'rice'],
  riceNoodles: ['20134', 'rice noodles, cooked', 108, 1.79, 0.2, 24.01, 0.03, 19, 4, cups(176), 'riceNoodles'],
  quinoa: ['20137', 'quinoa, cooked', 120, 4.4, 1.92, 21.3, 0.87, 7, 172, cups(185)],
  millet: ['20032', 'millet, cooked', 119, 3.51, 1, 23.67, 0.13, 2, 62, cups(174)],
  couscous: ['20029', 'couscous, cooked', 112, 3.79, 0.16, 23.22, 0.1, 5, 58, cups(157), 'wheat'],
  bulgur: ['20013', 'bulgur, cooked', 83, 3.08, 0.24, 18.58, 0.1, 5, 68, cups(182), 'wheat'],
  barley: ['20006', 'pearl barley, cooked', 123, 2.26, 0.44, 28.22, 0.28, 3, 93, cups(157), 'barley'],
  porridge: ['08121', 'oat porridge, made with water', 71, 2.54, 1.52, 12, 0.27, 4, 70, cups(234), 'oats'],
  polenta: ['08091', 'polenta or grits, made with water', 71, 1.71, 0.46, 14.76, 0.12, 2, 27, cups(257), 'maize'],
  pasta: ['20121', 'pasta, cooked', 158, 5.8, 0.93, 30.86, 0.56, 1, 44, cups(124), 'pasta'],
  wholemealPasta: ['20125', 'wholemeal pasta, cooked', 149, 5.99, 1.71, 30.07, 0.75, 4, 96, cups(117), 'pasta'],
  eggNoodles: ['20110', 'egg noodles, cooked', 138, 4.54, 2.07, 25.16, 0.4, 5, 38, cups(160), 'eggNoodles'],
  bread: ['18075', 'slice{s} of wholemeal bread', 252, 12.45, 3.5, 42.71, 4.34, 455, 254, whole(32), 'bread'],
  pitta: ['18042', 'wholemeal pitta{s}', 262, 9.8, 1.71, 55.89, 2.87, 527, 170, halves(64), 'flatbread'],
  chapati: ['28285', 'chapati{s}', 299, 7.85, 9.2, 46.13, 2.93, 298, 196, whole(43), 'flatbread'],
  tortilla: ['18363', 'small corn tortilla{s}', 218, 5.7, 2.85, 44.64, 0.88, 45, 186, whole(26), 'maize'],
  riceCake: ['19051', 'rice cake{s}', 387, 8.2, 2.8, 81.5, 0.89, 326, 290, whole(9)],

  // Pulses and soya
  lentils: ['16070', 'lentils, cooked', 116, 9.02, 0.38, 20.13, 1.8, 2, 369, cups(198), 'pulse'],
  chickpeas: ['16057', 'unsalted chickpeas, cooked', 164, 8.86, 2.59, 27.42, 4.8, 7, 291, cups(164), 'pulse'],
  blackBeans: ['16015', 'unsalted black beans, cooked', 132, 8.86, 0.54, 23.71, 0.32, 1, 355, cups(172), 'pulse'],
  kidneyBeans: ['16028', 'unsalted kidney beans, cooked', 127, 8.67, 0.5, 22.8, 0.32, 1, 405, cups(177), 'pulse'],
  whiteBeans: ['16050', 'unsalted white beans, cooked', 139, 9.73, 0.35, 25.09, 0.34, 6, 561, cups(179), 'pulse'],
  cowpeas: ['16063', 'unsalted black-eyed beans, cooked', 116, 7.73, 0.53, 20.76, 3.3, 4, 278, cups(171), 'pulse'],
  edamame: ['11212', 'shelled edamame, cooked', 121, 11.91, 5.2, 8.91, 2.18, 6, 436, cups(155), 'edamame'],
  tofu: ['16426', 'firm tofu', 144, 17.27, 8.72, 2.78, null, 14, 237, ounces, 'tofu'],
  tempeh: ['16114', 'tempeh', 192, 20.29, 10.8, 7.64, null, 9, 412, ounces, 'tempeh'],

  // Dairy and eggs
  milk: ['01079', 'semi-skimmed milk', 50, 3.3, 1.98, 4.8, 5.06, 47, 140, poured(244), 'milk'],
  yogurt: ['01287', 'low-fat Greek yogurt', 73, 9.95, 1.92, 3.94, 3.56, 34, 141, cups(245), 'yogurt'],
  fatFreeYogurt: ['01256', 'fat-free Greek yogurt', 59, 10.19, 0.39, 3.6, 3.24, 36, 141, cups(245), 'yogurt'],
  cottageCheese: ['01015', 'cottage cheese', 81, 10.45, 2.27, 4.76, 4, 308, 125, cups(226), 'cheese'],
  cheddar: ['01009', 'Cheddar', 404, 22.87, 33.31, 3.09, 0.48, 653, 76, ounces, 'cheese'],
  feta: ['01019', 'feta', 264, 14.21, 21.28, 4.09, 4.09, 917, 62, ounces, 'softCheese'],
  ricotta: ['01037', 'ricotta', 138, 11.39, 7.91, 5.14, 0.31, 99, 125, ounces, 'softCheese'],
  parmesan: ['01033', 'Parmesan', 392, 35.75, 25.83, 3.22, 0.8, 1376, 92, ounces, 'rennetCheese'],
  boiledEgg: ['01129', 'hard-boiled egg{s}', 155, 12.58, 10.61, 1.12, 1.12, 124, 126, whole(50), 'egg'],
  egg: ['01130', 'egg{s}, cooked until firm', 154, 10.57, 11.66, 0.64, 0.31, 155, 117, whole(61), 'egg'],
  eggWhite: ['01124', 'egg white{s}, cooked until firm', 52, 10.9, 0.17, 0.73, 0.71, 166, 163, whole(33), 'egg'],

  // Fish and meat
  salmon: ['15237', 'salmon, cooked', 206, 22.1, 12.35, 0, 0, 61, 384, ounces, 'oilyFish'],
  trout: ['15241', 'trout, cooked', 168, 23.8, 7.38, 0, 0, 61, 450, ounces, 'oilyFish'],
  tuna: ['15121', 'tinned tuna in water, drained', 86, 19.44, 0.96, 0, 0, 247, 179, ounces, 'tuna'],
  cod: ['15016', 'cod, cooked', 105, 22.83, 0.86, 0, 0, 78, 244, ounces, 'fish'],
  tilapia: ['15262', 'tilapia, cooked', 128, 26.15, 2.65, 0, 0, 56, 380, ounces, 'fish'],
  prawns: ['15271', 'fresh prawns, cooked', 99, 23.98, 0.28, 0.2, null, 111, 259, ounces, 'shellfish'],
  chicken: ['05064', 'skinless chicken breast, cooked', 165, 31.02, 3.57, 0, 0, 74, 256, ounces, 'poultry'],
  chickenThigh: ['05098', 'skinless chicken thigh, cooked', 179, 24.76, 8.15, 0, 0, 106, 269, ounces, 'poultry'],
  turkey: ['05220', 'turkey breast, cooked', 147, 30.13, 2.08, 0, 0, 99, 249, ounces, 'poultry'],
  mince: ['23563', 'lean minced beef, cooked through', 217, 26.11, 11.75, 0, 0, 68, 333, ounces, 'meat'],
  beef: ['23629', 'lean sirloin, cooked through', 187, 29.51, 6.72, 0, 0, 61, 369, ounces, 'meat'],
  pork: ['10061', 'pork fillet, cooked through', 143, 26.17, 3.51, 0, 0, 57, 421, ounces, 'meat'],
  lamb: ['17014', 'lean lamb, cooked through', 191, 28.3, 7.74, 0, 0, 68, 338, ounces, 'meat'],

  // Vegetables
  potato: ['11367', 'potatoes, boiled', 86, 1.71, 0.1, 20.01, 0.89, 5, 328, ounces, 'potato'],
  bakedPotato: ['11674', 'potato, baked', 93, 2.5, 0.13, 21.15, 1.18, 10, 535, ounces, 'potato'],
  sweetPotato: ['11508', 'sweet potato, baked', 90, 2.01, 0.15, 20.71, 6.48, 36, 475, ounces, 'potato'],
  taro: ['11519', 'taro, boiled until soft', 142, 0.52, 0.11, 34.6, 0.49, 15, 484, cups(132), 'taro'],
  plantain: ['09278', 'plantain, cooked', 116, 0.79, 0.18, 31.15, 14, 5, 465, cups(154), 'plantain'],
  pumpkin: ['11423', 'pumpkin, cooked', 20, 0.72, 0.07, 4.9, 2.08, 1, 230, cups(245)],
  broccoli: ['11091', 'broccoli, cooked', 35, 2.38, 0.41, 7.18, 1.39, 41, 293, cups(156)],
  spinach: ['11457', 'spinach leaves', 23, 2.86, 0.39, 3.63, 0.42, 79, 558, cups(30)],
  carrot: ['11124', 'carrot', 41, 0.93, 0.24, 9.58, 4.74, 69, 320, cups(128)],
  tomato: ['11529', 'tomatoes', 18, 0.88, 0.2, 3.89, 2.63, 5, 237, cups(180)],
  cucumber: ['11206', 'cucumber', 12, 0.59, 0.16, 2.16, 1.38, 2, 136, cups(119)],
  lettuce: ['11251', 'romaine lettuce', 17, 1.23, 0.3, 3.29, 1.19, 8, 247, cups(47)],
  redPepper: ['11821', 'red pepper', 31, 0.99, 0.3, 6.03, 4.2, 4, 211, cups(149)],
  onion: ['11283', 'onion, cooked', 44, 1.36, 0.19, 10.15, 4.73, 3, 166, cups(210)],
  garlic: ['11215', 'clove{s} of garlic', 149, 6.36, 0.5, 33.06, 1, 17, 401, whole(3)],
  cabbage: ['11110', 'cabbage, cooked', 23, 1.27, 0.06, 5.51, 2.79, 8, 196, cups(150)],
  pakChoi: ['11117', 'pak choi, cooked', 12, 1.56, 0.16, 1.78, 0.83, 34, 371, cups(170)],
  cauliflower: ['11136', 'cauliflower, cooked', 23, 1.84, 0.45, 4.11, 2.08, 15, 142, cups(124)],
  greenBeans: ['11053', 'green beans, cooked', 35, 1.89, 0.28, 7.88, 3.63, 1, 146, cups(125)],
  peas: ['11305', 'peas, cooked', 84, 5.36, 0.22, 15.63, 5.93, 3, 271, cups(160)],
  sweetcorn: ['11168', 'sweetcorn, cooked', 96, 3.41, 1.5, 20.98, 4.54, 1, 218, cups(149)],
  aubergine: ['11210', 'aubergine, cooked', 35, 0.83, 0.23, 8.73, 3.2, 1, 123, cups(99), 'aubergine'],
  courgette: ['11478', 'courgette, cooked', 15, 1.14, 0.36, 2.69, 1.71, 3, 264, cups(180)],
  mushrooms: ['11261', 'mushrooms, cooked', 28, 2.17, 0.47, 5.29, 2.34, 2, 356, cups(156), 'mushrooms'],
  okra: ['11279', 'okra, cooked', 22, 1.87, 0.21, 4.51, 2.4, 6, 135, cups(160)],
  kale: ['11234', 'kale, cooked', 28, 1.9, 0.4, 5.63, 1.25, 23, 228, cups(130)],
  asparagus: ['11012', 'asparagus, cooked', 22, 2.4, 0.22, 4.11, 1.3, 14, 224, cups(180)],

  // Fruit
  apple: ['09003', 'small apple{s}', 52, 0.26, 0.17, 13.81, 10.39, 1, 107, halves(149), 'apple'],
  banana: ['09040', 'banana{s}', 89, 1.09, 0.33, 22.84, 12.23, 1, 358, halves(118), 'banana'],
  orange: ['09200', 'orange{s}', 47, 0.94, 0.12, 11.75, 9.35, 0, 181, halves(131)],
  pear: ['09252', 'small pear{s}', 57, 0.36, 0.14, 15.23, 9.75, 1, 116, halves(148)],
  peach: ['09236', 'peach{es}', 39, 0.91, 0.25, 9.54, 8.39, 0, 190, halves(150)],
  avocado: ['09037', 'small avocado{s}', 160, 2, 14.66, 8.53, 0.66, 7, 485, halves(120), 'avocado'],
  date: ['09087', 'small dried date{s}', 282, 2.45, 0.39, 75.03, 63.35, 2, 656, whole(7.1)],
  strawberries: ['09316', 'strawberries', 32, 0.67, 0.3, 7.68, 4.89, 1, 153, cups(152)],
  blueberries: ['09050', 'blueberries', 57, 0.74, 0.33, 14.49, 9.96, 1, 77, cups(148)],
  raspberries: ['09302', 'raspberries', 52, 1.2, 0.65, 11.94, 4.42, 1, 151, cups(123)],
  grapes: ['09132', 'grapes', 69, 0.72, 0.16, 18.1, 15.48, 2, 191, cups(151)],
  mango: ['09176', 'mango', 60, 0.82, 0.38, 14.98, 13.66, 1, 168, cups(165), 'mango'],
  pineapple: ['09266', 'pineapple', 50, 0.54, 0.12, 13.12, 9.85, 1, 109, cups(165)],
  raisins: ['09298', 'raisins', 299, 3.07, 0.46, 79.18, 59.19, 11, 749, cups(145)],
  lemonJuice: ['09152', 'lemon juice', 22, 0.35, 0.24, 6.9, 2.52, 1, 103, spoons(15.25)],
  olives: ['09193', 'black olives', 115, 0.84, 10.68, 6.26, 0, 735, 8, cups(134)],

  // Nuts and seeds
  almonds: ['12061', 'unsalted almonds', 579, 21.15, 49.93, 21.55, 4.35, 1, 733, cups(143), 'treeNuts'],
  walnuts: ['12155', 'walnuts', 654, 15.23, 65.21, 13.71, 2.61, 2, 441, cups(117), 'treeNuts'],
  cashews: ['12087', 'unsalted cashews', 553, 18.22, 43.85, 30.19, 5.91, 12, 660, cups(137), 'treeNuts'],
  pistachios: ['12151', 'unsalted pistachios', 560, 20.16, 45.32, 27.17, 7.66, 1, 1025, cups(123), 'treeNuts'],
  peanuts: ['16390', 'unsalted peanuts', 587, 24.35, 49.66, 21.26, 4.9, 6, 634, cups(146), 'peanuts'],
  peanutButter: ['16398', 'unsalted peanut butter', 598, 22.21, 51.36, 22.31, 10.49, 17, 558, spoons(16), 'peanuts'],
  pumpkinSeeds: ['12014', 'pumpkin seeds', 559, 30.23, 49.05, 10.71, 1.4, 7, 809, cups(129)],
  sesameSeeds: ['12023', 'sesame seeds', 573, 17.73, 49.67, 23.45, 0.3, 11, 468, spoons(9), 'sesame'],
  tahini: ['12166', 'tahini', 595, 17, 53.76, 21.19, 0.49, 115, 414, spoons(15), 'tahini'],
  coconutMilk: ['12118', 'tinned coconut milk', 197, 2.02, 21.33, 2.81, null, 13, 220, poured(226), 'coconut'],

  // Oils and the rest
  oliveOil: ['04053', 'olive oil', 884, 0, 100, 0, 0, 2, 1, spoons(13.5)],
  rapeseedOil: ['04582', 'rapeseed oil', 884, 0, 100, 0, 0, 0, 0, spoons(14)],
  sesameOil: ['04058', 'sesame oil', 884, 0, 100, 0, 0, 0, 0, spoons(13.6), 'sesame'],
  honey: ['19296', 'honey', 304, 0.3, 0, 82.4, 82.12, 4, 52, spoons(21)],
  soySauce: ['16123', 'soy sauce', 53, 8.14, 0.57, 4.93, 0.4, 5493, 435, spoons(16), 'soySauce'],
  salt: ['02047', 'small pinch{es} of salt', 0, 0, 0, 0, 0, 38758, 8, whole(0.375)],
  chocolate: ['19904', 'dark chocolate', 598, 7.79, 42.63, 45.9, 23.99, 20, 715, ounces, 'chocolate'],
};

function foodOf([usdaNo, name, kcal, proteinG, fatG, carbsG, sugarsG, sodiumMg, potassiumMg, measure, kind = 'plain']) {
  // Where USDA gives no sugars, all of the carbohydrate counts, so that low_sugar never rests on a guess.
  const per100G = { kcal, proteinG, fatG, carbsG, sugarsG: sugarsG ?? carbsG, sodiumMg, potassiumMg };
  return { usdaNo, name, per100G, measure, kind: KINDS[kind] };
}

export const FOODS = Object.fromEntries(Object.keys(TABLE).map((id) => [id, foodOf(TABLE[id])]));
