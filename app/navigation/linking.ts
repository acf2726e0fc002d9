import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { StackParamList } from './routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['pith://', createURL('/')],
  // This is the latest link, so one that arrives while the disclaimer is showing is followed too.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Rankings: { path: 'rankings', alias: [''] },
          Compare: 'compare',
          Formulas: 'formulas',
          Search: 'search',
          Settings: 'settings',
        },
      },
      Food: 'food/:foodId',
      Formula: 'formulas/:formulaId',
      NotFound: '*',
    },
  },
};
