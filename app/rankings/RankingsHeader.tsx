import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RankingState } from '@/hooks/useRanking';
import { useSetting } from '@/hooks/useSetting';
import { useShareFile } from '@/hooks/useShareFile';
import { ExportButtons } from '@/lib/components/common/ExportButtons';
import { CountLine } from '@/lib/components/rankings/CountLine';
import { describeRanking } from '@/lib/components/rankings/describeRanking';
import { RankingChips } from '@/lib/components/rankings/RankingChips';
import { RankingControls } from '@/lib/components/rankings/RankingControls';
import { IconButton } from '@/lib/components/ui/IconButton';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import { createRankingCsv } from '@/lib/export/createRankingCsv';
import { updateRankingView } from '@/lib/state/rankingStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { EmptyRanking } from './EmptyRanking';
import type { RankingsSheetName } from './RankingsSheet';

interface Props {
  state: RankingState;
  onOpenSheet: (sheet: RankingsSheetName) => void;
}

export function RankingsHeader({ state, onOpenSheet }: Props): ReactNode {
  const { view, subject, activeFilters, result } = state;
  const energyUnit = useSetting('energyUnit');
  const csvFormat = useSetting('csvFormat');
  const shareFile = useShareFile();
  const isEmpty = result?.ranking.foodIndexes.length === 0;

  return (
    <>
      <View style={layoutStyles.tightStack}>
        <TabTitle title="Rankings" subtitle={describeRanking(subject, view.basis, energyUnit)}>
          <IconButton
            icon="bookmark-outline"
            caption="Saved"
            label="Saved rankings"
            onPress={() => onOpenSheet('saved')}
          />
          <ExportButtons
            disabled={!result || isEmpty}
            onSharePdf={() => onOpenSheet('handout')}
            onExportCsv={() => result && shareFile(createRankingCsv(result, csvFormat, new Date()))}
          />
        </TabTitle>
        <RankingControls
          view={view}
          subject={subject}
          filterCount={activeFilters.length}
          energyUnit={energyUnit}
          onChange={updateRankingView}
          onOpenSheet={onOpenSheet}
        />
        <RankingChips view={view} activeFilters={activeFilters} onChange={updateRankingView} />
      </View>
      {result && (
        <CountLine result={result} onChange={updateRankingView} onOpenSheet={onOpenSheet} />
      )}
      {result && isEmpty && <EmptyRanking result={result} />}
    </>
  );
}
