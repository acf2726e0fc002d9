import { createSubtitle } from '@/scripts/catalog/taxonomy/createSubtitle';

test.each([
  ['Lentils, mature seeds, cooked, boiled, without salt', 'Lentils', 'Boiled, unsalted'],
  [
    'Chicken, broilers or fryers, breast, meat only, cooked, roasted',
    'Chicken breast',
    'Roasted, skinless',
  ],
  ['Cheese, cheddar', 'Cheddar', ''],
  ['Fish, salmon, Atlantic, farmed, raw', 'Salmon', 'Raw, Atlantic, farmed'],
  ['Strawberry (ttalgi), raw', 'Strawberries', 'Raw'],
  ['Milk, NFS', 'Milk', 'Any kind'],
  ['Broccoli, NS as to form, cooked', 'Broccoli', 'Cooked, form not specified'],
  ['Egg roll, with shrimp', 'Egg rolls', 'With shrimp'],
  ['Yogurt, Greek, nonfat, plain, CHOBANI', 'Greek yogurt', 'Nonfat, plain, Chobani'],
  ['Egg salad sandwich on white', 'Egg salad sandwich', 'On white'],
  ['Fish, cod, Atlantic, cooked, dry heat', 'Cod', 'Cooked, Atlantic'],
  ['Fish, salmon, canned, drained solids with bone', 'Canned salmon', 'Drained, with bone'],
  ['Pork meat, tenderloin, pan-broiled', 'Pork tenderloin', 'Pan-broiled'],
  ['Nuts, brazilnuts, dried', 'Brazil nuts', 'Dried'],
  ['Peppers, jalapeno, raw', 'Jalapeños', 'Raw'],
  ['Cherry salmom, raw', 'Cherry salmon', 'Raw'],
  ['PIZZA HUT, breadstick', 'Breadsticks', 'Pizza Hut'],
  ['Pork, cured, bacon, cooked, baked', 'Bacon', 'Baked'],
  ['Pork, fresh, loin, tenderloin, cooked, roasted', 'Pork tenderloin', 'Roasted, loin'],
  ['Cabbage, chinese (pak-choi), raw', 'Bok choy', 'Raw, cabbage, Chinese (pak-choi)'],
  ['Pacific cod, roasted', 'Cod', 'Roasted, Pacific cod'],
  ['Nuts, pistachio nuts, raw', 'Pistachios', 'Raw'],
  ['Sloppy joe sandwich, on white bun', 'Sloppy joe', 'On white bun'],
  ['Chickpeas, dried, boiled', 'Chickpeas', 'Boiled, from dried'],
  ['Soybeans, mature cooked, boiled, without salt', 'Soybeans', 'Boiled, unsalted'],
  ['Yam, cooked, boiled, drained, or baked, without salt', 'Yams', 'Boiled or baked, unsalted'],
  ['Yoghurt, plain', 'Yogurt', 'Plain'],
])('%p under the title %p reads %p', (name, title, expected) => {
  expect(createSubtitle(name, title)).toBe(expected);
});
