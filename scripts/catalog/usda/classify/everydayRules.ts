import { BUTCHER_GROUPS, GROUP } from './groupCodes';
import type { Condition } from './rule';

/** Common foods whose only generic entry would match one of the exclusion rules. */
export const STAPLE_RULES: readonly Condition[] = [
  { title: 'veggie burgers, garlic bread' },
  { title: 'lemonade, limeade', name: 'prepared with water', except: 'powder' },
];

/** Spices, leavening, powders, concentrates, dry mixes and other things not eaten as they are. */
export const INGREDIENT_RULES: readonly Condition[] = [
  { groups: [GROUP.spices], except: 'mustard prepared, capers, horseradish' },
  { families: ['Spices and seasonings', 'Baking ingredients', 'Nutrition drinks and powders'] },
  { families: ['Flour and bran'], except: 'cooked' },
  // A powder or mix is left out even when made up, because its row would still name the powder.
  {
    name: `powder, powdered, mix, concentrate, dehydrated, granules, cubes, dry prepared,
      cubed prepared, prepared from item`,
    except: 'from concentrate, trail mix, oriental mix',
  },
  { name: 'condensed, instant', except: 'prepared, cooked' },
  {
    name: 'isolate, unprepared, unbaked, not reconstituted, industrial, as purchased, as packaged',
    except: 'industrial and retail',
  },
  { name: 'dough', except: 'baked' },
  {
    groups: [GROUP.soups, GROUP.meals, GROUP.cereals],
    name: 'dry, uncooked',
    except: 'prepared, cooked, oats regular and quick',
  },
  { groups: [GROUP.dairy], name: 'dried, milk dry, anhydrous' },
  { families: ['Eggs'], name: 'frozen, yolk' },
  { groups: [GROUP.vegetables], name: 'dried', except: 'packed in oil' },
  { groups: [GROUP.fats], title: 'shortening, lard, tallow, fat, grease, drippings, lecithin' },
  { families: ['Sugars and syrups'], title: 'sugar, molasses' },
  {
    title: `tomato paste, almond paste, sesame butter, bean liquid, meat extender, okara,
      confectioner's coating, fondant, sweetener, corn syrup, malt syrup, grenadine,
      yeast extract, sofrito, wasabi, papad, lemon grass, coconut cream, bacon bits,
      cheese topping, cooking wine, puff shell`,
  },
  {
    name: 'canned liquid, desiccated creamed, grape leaves, coconut milk frozen, coconut milk raw',
  },
];

/** Products that nobody takes as a source of nutrients, or that are supplements in a bottle. */
export const NON_FOOD_RULES: readonly Condition[] = [
  { title: 'chewing gum, energy drink, acai berry drink, aloe vera, chocolate drink' },
  { groups: [GROUP.beverages], title: 'water, tea', name: 'vitamin, anti oxidants, corn syrup' },
  { families: ['Alcoholic drinks'], name: 'distilled, liqueur, proof' },
];

/** Foods that general supermarkets in the United States rarely sell. */
export const RARE_FOOD_RULES: readonly Condition[] = [
  { title: 'potato chips', name: 'without salt, unsalted' },
  { groups: [GROUP.indigenous] },
  { name: 'usda commodity', except: 'includes usda commodity, include usda commodity' },
  {
    name: `ultraviolet, special dietary, dietetic, olestra, protein fortified,
      vitamin and mineral fortified, distilled water, chocolate flavored soda`,
  },
  { groups: [GROUP.sweets], name: 'saccharin, sorbitol' },
  { groups: [GROUP.sweets], title: 'cane syrup, table syrup, divinity' },
  { groups: [GROUP.soups], title: 'oyster stew, fish broth' },
  { groups: [GROUP.legumes], title: 'vegetarian fillets, meatless sandwich spread' },
  { groups: [GROUP.fats], name: 'imitation, corn peanut and olive' },
  { title: 'safflower oil', name: 'linoleic' },
  { title: 'margarine', name: 'liquid' },
  {
    groups: [GROUP.dairy],
    name: `human, filled, producer, indian buffalo, sheep, imitation, cheese substitute,
      milk substitute, sour dressing, duck, goose, quail, turkey, gjetost, caraway, cheshire,
      tilsit, port de salut, milk low sodium`,
  },
  {
    groups: [GROUP.fats],
    title: 'oil, cocoa butter, nutmeg butter, ucuhuba butter',
    except: `olive, canola, soybean salad, corn, peanut, sesame, sunflower, safflower, coconut,
      avocado, grapeseed, walnut, flaxseed, spread`,
  },
  { families: ['Oils and cooking fats'], name: 'hydrogenated, sliced flaxseed' },
  { groups: BUTCHER_GROUPS, families: ['Oils and cooking fats'] },
  { groups: BUTCHER_GROUPS, families: ['Organ meats'], except: 'liver' },
  {
    groups: BUTCHER_GROUPS,
    title: `duck liver, goose liver, lamb liver, pork liver, turkey liver, pate, skin,
      chicken back, turkey back, neck, jowl, salt pork, hocks`,
  },
  { groups: BUTCHER_GROUPS, name: 'game meat', except: 'bison ground' },
  {
    groups: BUTCHER_GROUPS,
    name: `mechanically, carcass, wild, wagyu, stewing, capon, breakfast strips, dove, emu,
      ostrich, guinea hen, pheasant, grouse, quail, squab, goose`,
  },
  // These are export specifications that repeat the domestic cuts.
  { groups: BUTCHER_GROUPS, name: 'new zealand' },
  {
    families: ['Ham and deli meats', 'Sausages and bacon', 'Organ meats'],
    name: 'spread, jellied, scrapple, truffle',
  },
  {
    groups: [GROUP.seafood],
    name: `eel, bluefin, bluefish, sablefish, turbot, pompano, greenland, mackerel king,
      mackerel spanish, herring pacific, skipjack fresh, cod atlantic canned, crayfish,
      spiny lobster`,
  },
  {
    groups: [GROUP.baked],
    name: 'keikitos, pastelitos, salvadoran, paratha, rice bran, bread protein',
  },
  {
    groups: [GROUP.sausages],
    title: `loaf, beerwurst, brotwurst, bockwurst, swisswurst, yachtwurst, cheesefurter,
      headcheese, honey roll, liver cheese, new england brand, berliner, goose liver,
      blood sausage`,
  },
  {
    groups: [GROUP.fruit],
    name: `abiyuch, acerola, breadfruit, carissa, crabapple, custard apple, durian,
      elderberries, feijoa, groundcherries, guanabana, java plum, jujube, loganberries, longan,
      loquat, mammy apple, mangosteen, nance, naranjilla, oheloberries, pitanga, prickly pear,
      rambutan, rose apple, roselle, rowal, sapodilla, sapote, soursop, sugar apple, muscadine,
      mulberries, persimmons native, persimmons japanese dried, guavas strawberry, guava sauce,
      litchis dried, european black, oranges raw with peel, papaya canned, passion fruit juice,
      lemon juice frozen, blueberries wild canned`,
  },
  {
    groups: [GROUP.vegetables],
    title: `leaves, flower, taro shoots, cowpea pods, kidney bean sprouts, navy bean sprouts,
      pinto bean sprouts, pea sprouts, lentil sprouts, potato skins`,
  },
  { title: 'potatoes', name: 'in skin skin' },
  {
    groups: [GROUP.vegetables],
    name: `arrowhead, arrowroot, borage, burdock, butterbur, cardoon, celtuce, chanterelle,
      chicory greens, chicory root, cornsalad, cress garden, dock, drumstick, epazote, eppaw,
      fern, fireweed, dishcloth, white flowered, jew's ear, kanpyo, lambsquarters, malabar,
      morel, mountain yam, mustard spinach, new zealand spinach, poi, pokeberry, purslane,
      salsify, agar, irishmoss, spirulina, swamp cabbage, tahitian, vinespinach, waxgourd,
      yautia, welsh, shellie, hawaiian style, japanese style, mustard salted, white icicle,
      hearts of palm raw, kale scotch, chowchow`,
  },
  {
    groups: [GROUP.vegetables, GROUP.legumes],
    name: `winged bean, hyacinth, catjang, mothbean, mungo, lupin, koyadofu, fuyu,
      curd cheese, yokan, beans french, beans yellow, yardlong beans mature, vermicelli,
      volteados`,
  },
  {
    groups: [GROUP.nuts],
    name: `acorn, beechnut, butternut, ginkgo, hickorynut, pilinut, formulated, breadfruit,
      breadnut, cottonseed, lotus, safflower, sisymbrium, watermelon, pinyon, chestnuts chinese,
      chestnuts japanese`,
  },
  {
    groups: [GROUP.seafood],
    title: `burbot, butterfish, carp, cisco, cusk, drum, ling, lingcod, milkfish, pout, scup,
      shad, shark, sheepshead, spot, sturgeon, sucker, sunfish, tilefish, wolffish, seatrout,
      pike, frog, jellyfish, turtle, abalone, cuttlefish, whelk, conch, snail, caviar, roe`,
  },
  { groups: [GROUP.grains], name: 'triticale, corn grain, wheat sprouted' },
  { name: 'rennin, incaparina, syrups sorghum, sugars maple, carob' },
];

/** Forms that are cooked, heated or soaked before eating. */
export const UNCOOKED_RULES: readonly Condition[] = [
  {
    groups: [...BUTCHER_GROUPS, GROUP.sausages, GROUP.seafood],
    name: 'raw, uncooked',
    except: 'mollusks oyster',
  },
  { groups: [GROUP.seafood], name: 'dried and salted, mackerel salted' },
  {
    groups: [GROUP.poultry, GROUP.sausages, GROUP.meals, GROUP.baked],
    name: 'frozen',
    except: 'cooked, heated, reheated, prepared, baked, toasted, microwave, microwaved',
  },
  { families: ['Beans and lentils'], name: 'raw' },
  {
    families: ['Rice and grains', 'Pasta and noodles'],
    except: 'cooked, steamed, canned, oats, chow mein, crunchy',
  },
  { families: ['Potatoes and starchy vegetables'], name: 'raw' },
  {
    families: ['Fresh beans, peas and corn'],
    name: 'raw',
    except: 'snap, peas green, edible podded, corn',
  },
  {
    title: `acorn squash, butternut squash, hubbard squash, spaghetti squash, winter squash,
      pumpkin, bamboo shoots, lotus root, eggplant, artichoke, chestnut, rhubarb,
      soybean sprouts, bitter melon, nopales, beet greens, turnip greens, broccoli raab,
      chinese broccoli, shiitake, succotash`,
    name: 'raw, uncooked, dried',
    except: 'seed kernels, jerusalem, waterchestnuts',
  },
];
