/** The minor nutrients that fold under each main one. A nutrient that is not listed is a main one. */
// prettier-ignore
export const CHILD_IDS: Readonly<Record<string, readonly string[]>> = {
  carbohydrate: ['net-carbs', 'starch'],
  fiber: ['soluble-fiber', 'insoluble-fiber'],
  sugars: ['sucrose', 'glucose', 'fructose', 'lactose', 'maltose', 'galactose'],
  'vitamin-a': ['retinol', 'beta-carotene', 'alpha-carotene', 'beta-cryptoxanthin'],
  'vitamin-d': ['vitamin-d2', 'vitamin-d3'],
  'vitamin-e': [
    'total-vitamin-e', 'added-vitamin-e', 'beta-tocopherol', 'gamma-tocopherol', 'delta-tocopherol',
    'alpha-tocotrienol', 'beta-tocotrienol', 'gamma-tocotrienol', 'delta-tocotrienol',
  ],
  'vitamin-k': ['total-vitamin-k', 'vitamin-k2', 'menaquinone-4', 'dihydrophylloquinone'],
  niacin: ['niacin-equivalents', 'nicotinic-acid', 'nicotinamide'],
  'vitamin-b6': ['pyridoxine'],
  folate: ['total-folate', 'food-folate', 'folic-acid'],
  'vitamin-b12': ['added-vitamin-b12'],
  sodium: ['salt'],
  'essential-amino-acids': [
    'isoleucine', 'valine', 'bcaas', 'histidine', 'lysine', 'methionine', 'phenylalanine',
    'threonine', 'tryptophan', 'essential-amino-acids-with-arginine',
  ],
  'total-amino-acids': [
    'alanine', 'arginine', 'aspartic-acid', 'cystine', 'glutamic-acid', 'glycine', 'hydroxyproline',
    'proline', 'serine', 'tyrosine', 'taurine',
  ],
  'saturated-fat': [
    'butyric-acid', 'caproic-acid', 'caprylic-acid', 'capric-acid', 'lauric-acid',
    'tridecanoic-acid', 'myristic-acid', 'pentadecanoic-acid', 'palmitic-acid',
    'heptadecanoic-acid', 'stearic-acid', 'arachidic-acid', 'heneicosanoic-acid', 'behenic-acid',
    'tricosanoic-acid', 'lignoceric-acid',
  ],
  'monounsaturated-fat': [
    'myristoleic-acid', 'pentadecenoic-acid', 'total-palmitoleic-acid', 'palmitoleic-acid',
    'heptadecenoic-acid', 'total-oleic-acid', 'oleic-acid', 'omega-9-oleic-acid', 'vaccenic-acid',
    'gadoleic-acid', 'total-erucic-acid', 'erucic-acid', 'nervonic-acid',
  ],
  'polyunsaturated-fat': [
    'essential-fatty-acids', 'cla', 'other-linoleic-isomers', 'total-linolenic-acid',
    'other-linolenic-isomers', 'total-eicosatrienoic-acid', 'heneicosapentaenoic-acid',
    'docosadienoic-acid',
  ],
  'omega-3': [
    'ala', 'measured-ala', 'dha', 'epa', 'dpa', 'stearidonic-acid', 'eicosatrienoic-acid',
  ],
  'omega-6': [
    'linoleic-acid', 'total-linoleic-acid', 'gla', 'dgla', 'arachidonic-acid',
    'total-arachidonic-acid', 'eicosadienoic-acid', 'adrenic-acid',
  ],
  'trans-fat': [
    'monounsaturated-trans-fat', 'polyunsaturated-trans-fat', 'trans-palmitoleic-acid',
    'trans-oleic-acid', 'elaidic-acid', 'trans-vaccenic-acid', 'trans-erucic-acid',
    'linoelaidic-acid', 'trans-linoleic-acid', 'trans-linolenic-acid',
  ],
  'total-fatty-acids': ['unsaturated-fat'],
  caffeine: ['theobromine'],
  phytosterols: ['beta-sitosterol', 'campesterol', 'stigmasterol'],
};

const PARENT_IDS = new Map(
  Object.entries(CHILD_IDS).flatMap(([parentId, ids]) => ids.map((id) => [id, parentId] as const))
);

export function getParentId(nutrientId: string): string | undefined {
  return PARENT_IDS.get(nutrientId);
}
