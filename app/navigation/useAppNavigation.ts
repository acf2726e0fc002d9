import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { formatCompareParams, type CompareView } from '@/lib/nutrition/compare/compareView';
import { omitEmptyParams, type LinkParams } from '@/lib/nutrition/linkParams';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { formatViewParams } from '@/lib/nutrition/ranking/viewParams';
import { updateCompareView } from '@/lib/state/compareStore';
import { updateRankingView } from '@/lib/state/rankingStore';

import type { StackParamList, TabName } from './routes';

interface AppNavigation {
  goBack: () => void;
  openTab: (name: TabName) => void;
  openFood: (foodId: string, params?: LinkParams) => void;
  openFormula: (formulaId: string) => void;
  replaceFormula: (formulaId: string) => void;
  /** Shows the Rankings tab, highest first, with `changes` applied to its current view. */
  openRanking: (changes: Partial<RankingView>) => void;
  /** Opens a ranking above this screen, and locates `foodId` in it. The tab keeps its own view. */
  pushRanking: (view: RankingView, foodId?: string) => void;
  /** Opens a comparison above this screen. The tab keeps its own view. */
  pushComparison: (view: CompareView) => void;
  openComparison: (foodAId: string, foodBId: string) => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  return useMemo(() => {
    const openTab = (screen: TabName): void =>
      navigation.navigate('Tabs', { screen }, { pop: true });
    return {
      goBack: () => navigation.goBack(),
      openTab,
      openFood: (foodId, params) => navigation.push('Food', { ...params, foodId }),
      openFormula: (formulaId) => navigation.navigate('Formula', { formulaId }),
      replaceFormula: (formulaId) => navigation.replace('Formula', { formulaId }),
      openRanking: (changes) => {
        updateRankingView({ order: 'desc', ...changes });
        openTab('Rankings');
      },
      pushRanking: (view, foodId) =>
        navigation.push('Ranking', omitEmptyParams({ ...formatViewParams(view), food: foodId })),
      pushComparison: (view) => navigation.push('Comparison', formatCompareParams(view)),
      openComparison: (foodAId, foodBId) => {
        updateCompareView({ foodIds: { A: foodAId, B: foodBId } });
        if (Platform.OS !== 'web') return openTab('Compare');
        // In one step, Compare would replace the browser's history entry for the previous tab.
        navigation.goBack();
        setTimeout(() => openTab('Compare'));
      },
    };
  }, [navigation]);
}
