import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';

import { formatCompareParams } from '@/lib/nutrition/compare/compareParams';
import type { CompareView } from '@/lib/nutrition/compare/compareView';
import { omitEmptyParams, type LinkParams } from '@/lib/nutrition/linkParams';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { formatViewParams } from '@/lib/nutrition/ranking/viewParams';

import type { StackParamList, TabName } from './routes';

interface AppNavigation {
  goBack: () => void;
  openTab: (name: TabName) => void;
  openFood: (foodId: string, params?: LinkParams) => void;
  /** Leaves an editor for the screen of the food that it saved. */
  returnToFood: (foodId: string) => void;
  /** Closes the editor of a deleted food, and the food's own screen if that is beneath it. */
  leaveFood: (foodId: string) => void;
  openFoodEditor: (recordId: string, params?: LinkParams) => void;
  openRecipe: (recipeId: string, params?: LinkParams) => void;
  openFormula: (formulaId: string) => void;
  replaceFormula: (formulaId: string) => void;
  /** Opens a ranking above this screen, and locates `foodId` in it. The tab keeps its own view. */
  pushRanking: (view: RankingView, foodId?: string) => void;
  /** Opens a comparison above this screen. The tab keeps its own view. */
  pushComparison: (view: CompareView) => void;
  openProfileScreen: (name: 'Profile' | 'NewProfile' | 'EditProfile' | 'HiddenFoods') => void;
  openPrivacyPolicy: () => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  return useMemo(() => {
    const openTab = (screen: TabName): void =>
      navigation.navigate('Tabs', { screen }, { pop: true });

    // A control stays pressable while its screen slides away, so a double tap can call these twice.
    function pushScreen<Name extends keyof StackParamList>(
      name: Name,
      params?: StackParamList[Name]
    ): void {
      const { routes, index } = (navigation.getParent() ?? navigation).getState();
      if (routes[index].name === name && shallow(routes[index].params, params)) return;
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push(name, params));
    }

    function goBack(): void {
      if (navigation.isFocused()) navigation.goBack();
    }

    function isAboveFood(foodId: string): boolean {
      const { routes, index } = navigation.getState();
      const previousParams = routes[index - 1]?.params ?? {};
      return 'foodId' in previousParams && previousParams.foodId === foodId;
    }

    function returnToFood(foodId: string): void {
      if (isAboveFood(foodId)) goBack();
      else navigation.replace('Food', { foodId });
    }

    return {
      goBack,
      openTab,
      openFood: (foodId, params) => pushScreen('Food', { ...params, foodId }),
      returnToFood,
      leaveFood: (foodId) => navigation.pop(isAboveFood(foodId) ? 2 : 1),
      openFoodEditor: (recordId, params) => pushScreen('OwnFood', { ...params, recordId }),
      openRecipe: (recipeId, params) => pushScreen('Recipe', { ...params, recipeId }),
      openFormula: (formulaId) => navigation.navigate('Formula', { formulaId }),
      replaceFormula: (formulaId) => navigation.replace('Formula', { formulaId }),
      pushRanking: (view, foodId) =>
        pushScreen('Ranking', omitEmptyParams({ ...formatViewParams(view), food: foodId })),
      pushComparison: (view) => pushScreen('Comparison', formatCompareParams(view)),
      openProfileScreen: (name) => pushScreen(name),
      openPrivacyPolicy: () => pushScreen('Privacy'),
    };
  }, [navigation]);
}
