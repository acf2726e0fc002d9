import {
  getActionFromState,
  StackActions,
  type CommonActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { StackParamList } from './routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['pith://', createURL('/')],
  // This is the latest link, so one that arrives while the disclaimer is showing is followed too.
  getInitialURL: getLinkingURL,
  // By default a link replaces the parameters of an open screen of its kind, such as an editor.
  getActionFromState(state, config) {
    const { name, params } = state.routes[state.routes.length - 1];
    if (name === 'Tabs') return getActionFromState(state, config);
    // The container dispatches any action, though its type lists only the common ones.
    const action: NavigationAction = StackActions.push(name, params);
    return action as CommonActions.Action;
  },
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
      Ranking: 'ranking',
      Comparison: 'comparison',
      Formula: 'formulas/:formulaId',
      OwnFood: 'my-foods/:recordId',
      Recipe: 'recipes/:recipeId',
      Profile: 'profile',
      NewProfile: 'profile/new',
      EditProfile: 'profile/edit',
      HiddenFoods: 'hidden-foods',
      Privacy: 'privacy',
      NotFound: '*',
    },
  },
};
