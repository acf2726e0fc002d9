/** Two plain sentences on what each main nutrient does. The picker opens with these nutrients. */
export const NUTRIENT_ROLES: ReadonlyMap<string, string> = new Map(
  Object.entries({
    energy: 'Fuels everything that the body does. What is not used is stored, mostly as fat.',
    protein: 'Builds and repairs muscle, skin and organs. It also keeps you full for longer.',
    fat: 'The densest fuel, at 9 kcal a gram. It carries vitamins A, D, E and K into the body.',
    carbohydrate: 'The quickest fuel for brain and muscle. It counts starch, sugars and fiber.',
    fiber: 'Keeps digestion regular and feeds gut bacteria. It slows the rise in blood sugar.',
    sugars: 'Quick fuel that raises blood sugar. This counts natural and added sugars alike.',
    'added-sugars': 'Bring energy with few nutrients, and harm teeth. Less is better.',
    water: 'Carries nutrients and keeps you cool. Watery foods fill you up on few calories.',
    'vitamin-a':
      'Needed for night vision, skin and immunity. The body also makes it from carotene.',
    'vitamin-c': 'Makes collagen for skin, gums and healing. It helps you absorb iron from plants.',
    'vitamin-d':
      'Lets the body absorb calcium for bone. Skin makes it in sun, and few foods have it.',
    'vitamin-e':
      'Shields the fats in your cells from oxidation. It supports the immune system too.',
    'vitamin-k': 'Lets blood clot and helps to build bone. On warfarin, keep your intake steady.',
    thiamin: 'Helps turn carbohydrate into energy. The nerves and the heart depend on it.',
    riboflavin: 'Helps release energy from food. It keeps skin and eyes healthy.',
    niacin: 'Helps every cell release energy. The body also makes some from protein.',
    'vitamin-b6': 'Helps the body use protein. It is needed for red blood cells and nerve signals.',
    folate: 'Needed to make DNA and new cells. It matters most before and in early pregnancy.',
    'vitamin-b12':
      'Keeps nerves and red blood cells healthy. Animal and fortified foods supply it.',
    choline:
      'Builds cell membranes and helps the liver handle fat. A baby’s brain needs it to grow.',
    calcium: 'Builds and maintains bones and teeth. Muscles and nerves need it to work.',
    iron: 'Carries oxygen in the blood, and too little makes you tired. Vitamin C aids its uptake.',
    magnesium: 'Keeps muscles, nerves and heart rhythm steady. About half of yours is in bone.',
    phosphorus:
      'Builds bone together with calcium. People with kidney disease may need to limit it.',
    potassium: 'Offsets sodium and helps lower blood pressure. Kidney disease can call for less.',
    sodium:
      'Holds the body’s fluids in balance. Most people get too much, which raises blood pressure.',
    zinc: 'Supports immunity, healing and growth. Taste and smell depend on it.',
    selenium:
      'Protects cells and helps the thyroid work. A little is enough, and a lot is harmful.',
    iodine:
      'Makes the thyroid hormones that set your metabolism. Too little and too much both harm.',
    leucine: 'An amino acid that must come from food. It signals muscle to build protein.',
    lysine:
      'An essential amino acid, used in collagen. Grains are short of it, and beans fill the gap.',
    'essential-amino-acids': 'The nine that the body cannot make. New protein needs every one.',
    'saturated-fat': 'Raises LDL cholesterol in the blood. Unsaturated fat in its place lowers it.',
    'omega-3':
      'Fats that the heart, brain and eyes rely on. Plants give ALA, and fish EPA and DHA.',
    'epa-dha':
      'The omega-3 fats that the body uses directly. They lower triglycerides in the blood.',
    dha: 'A main fat of the brain and the retina. The body makes only a little from plant omega-3.',
    cholesterol: 'Builds cell membranes and hormones. The liver makes all that you need.',
    caffeine: 'A stimulant that holds off tiredness. It lasts for hours and can disturb sleep.',
  })
);
