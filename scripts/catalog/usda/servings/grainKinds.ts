import { DRY, type KindTable } from './kindTable';

export const GRAIN_KINDS: KindTable = {
  defaultKind: 'dryGrain',
  rules: [
    { kind: 'cookedPasta', has: 'pasta, macaroni, noodle, spaghetti', above: { water: 50 } },
    { kind: 'cookedGrain', above: { water: 50 } },
    { kind: 'snack', has: 'chow mein, crunchy' },
    { kind: 'dryPasta', has: 'pasta, macaroni, noodle, spaghetti' },
    { kind: 'starch', has: 'cornstarch, arrowroot, tapioca, vital wheat gluten' },
    { kind: 'branOrGerm', has: 'bran, germ' },
    { kind: 'flour', has: 'flour, cornmeal, semolina' },
  ],
};

export const CEREAL_KINDS: KindTable = {
  defaultKind: 'dryHotCereal',
  rules: [
    { kind: 'cookedHotCereal', above: { water: 50 } },
    { kind: 'branOrGerm', has: 'wheat germ, toasted wheat bran' },
    { kind: 'puffedCereal', starts: 'millet puffed' },
    { kind: 'breakfastCereal', has: 'ready to eat' },
  ],
};

export const BAKERY_KINDS: KindTable = {
  // The remaining foods are branded cookies and crackers, whose names may have neither word.
  defaultKind: 'cookie',
  rules: [
    { kind: 'yeastOrGelatin', starts: 'leavening agents yeast' },
    { kind: 'leavening', starts: 'leavening' },
    { kind: 'grainBar', has: 'cereal bar' },
    { kind: 'snack', has: 'mini crisps, cheez it' },
    { kind: 'saladTopping', has: 'crouton' },
    { kind: 'flour', has: 'crumbs, cracker meal, coating', lacks: 'cookie, cake, doughnut, bar' },
    {
      kind: 'bakingMix',
      has: 'mix',
      lacks: 'prepared, cracker, snack, cookie',
      below: { water: 15 },
    },
    { kind: 'stuffing', has: 'stuffing' },
    { kind: 'wrapper', has: 'wrapper, phyllo' },
    { kind: 'pieCrust', has: 'pie crust, ready crust, puff pastry, cream puff shell' },
    { kind: 'toasterPastry', has: 'toaster pastries, toaster pastry, pop tarts, breakfast tart' },
    { kind: 'brownie', has: 'brownie' },
    {
      kind: 'plainCracker',
      has: 'saltine, melba, rusk, crispbread, cone, ice cream cups, waffle bowls, bread sticks',
    },
    {
      kind: 'cookie',
      has: 'cookie, cracker, wafer, taco shell, tostada shell',
      lacks: 'pie',
      ...DRY,
    },
    { kind: 'cookie', starts: 'cookie, keebler, archway, murray' },
    { kind: 'waffle', has: 'waffle, wafflers, simply eggo' },
    { kind: 'pancake', has: 'pancake, french toast, french toaster' },
    {
      kind: 'biscuitOrTortilla',
      has: `biscuit, croissant, tortilla, cornbread, hush puppies, english muffin, muffins english,
        popover`,
    },
    { kind: 'bagelOrMuffin', has: 'bagel, muffin' },
    {
      kind: 'pastry',
      has: `coffeecake, doughnut, danish, sweet roll, cinnamon roll, cinnamon bun, pan dulce,
        pastry, strudel, bread banana`,
    },
    { kind: 'heavyCake', has: 'cheesecake, upside down, fruitcake' },
    { kind: 'lightCake', has: 'angelfood, sponge' },
    { kind: 'cake', has: 'cake, cupcake, eclair' },
    { kind: 'pie', has: 'pie' },
    { kind: 'bread', has: 'bread, roll, bun, focaccia, loaf, pizza' },
  ],
};

export const SNACK_KINDS: KindTable = {
  defaultKind: 'snack',
  rules: [{ kind: 'grainBar', has: 'bar, squares' }],
};
