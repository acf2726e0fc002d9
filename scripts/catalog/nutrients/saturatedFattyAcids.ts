import type { NutrientDefinition } from '../source';

export const SATURATED_FATTY_ACIDS: readonly NutrientDefinition[] = [
  {
    id: 'butyric-acid',
    name: 'Butyric acid (4:0)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['butyrate'],
  },
  { id: 'caproic-acid', name: 'Caproic acid (6:0)', category: 'fatty-acid', unit: 'g' },
  {
    id: 'caprylic-acid',
    name: 'Caprylic acid (8:0)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['MCT', 'C8'],
  },
  {
    id: 'capric-acid',
    name: 'Capric acid (10:0)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['MCT', 'C10'],
  },
  {
    id: 'lauric-acid',
    name: 'Lauric acid (12:0)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['MCT', 'C12'],
  },
  { id: 'tridecanoic-acid', name: 'Tridecanoic acid (13:0)', category: 'fatty-acid', unit: 'g' },
  { id: 'myristic-acid', name: 'Myristic acid (14:0)', category: 'fatty-acid', unit: 'g' },
  {
    id: 'pentadecanoic-acid',
    name: 'Pentadecanoic acid (15:0)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['C15'],
  },
  { id: 'palmitic-acid', name: 'Palmitic acid (16:0)', category: 'fatty-acid', unit: 'g' },
  {
    id: 'heptadecanoic-acid',
    name: 'Heptadecanoic acid (17:0)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['margaric acid'],
  },
  { id: 'stearic-acid', name: 'Stearic acid (18:0)', category: 'fatty-acid', unit: 'g' },
  { id: 'arachidic-acid', name: 'Arachidic acid (20:0)', category: 'fatty-acid', unit: 'g' },
  { id: 'behenic-acid', name: 'Behenic acid (22:0)', category: 'fatty-acid', unit: 'g' },
  { id: 'lignoceric-acid', name: 'Lignoceric acid (24:0)', category: 'fatty-acid', unit: 'g' },
];
