import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RankingState } from '@/hooks/useRanking';
import { GroupChips } from '@/lib/components/common/GroupChips';
import { PersonChip } from '@/lib/components/person/PersonChip';
import { BasisControl } from '@/lib/components/rankings/BasisControl';
import { CountLine } from '@/lib/components/rankings/CountLine';
import { RankingTitle } from '@/lib/components/rankings/RankingTitle';
import { ChartSwitch } from '@/lib/components/scatter/ChartSwitch';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import type { Person } from '@/lib/nutrition/person/person';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { getChartChanges, isChartView } from '@/lib/nutrition/scatter/chartView';

import { EmptyRanking } from './EmptyRanking';
import type { SheetName } from './RankingSheet';

interface Props {
  state: RankingState;
  /** The subject and the person to name, which agree with the rows. */
  subject: RankingSubject;
  person: Person;
  onChange: (update: ViewUpdate) => void;
  onOpenSheet: (name: SheetName) => void;
}

/** The controls and notes that scroll away with the rows. */
export function RankingHeader({
  state: { query, result, isPending },
  subject,
  person,
  onChange,
  onOpenSheet,
}: Props): ReactNode {
  const { view, context } = query;
  const sheetFilters = query.activeFilters.filter((filter) => filter.control === 'sheet');
  const changeIsChart = (isChart: boolean): void =>
    onChange((current) => getChartChanges(current, isChart));
  return (
    <>
      <RankingTitle
        name={subject.name}
        order={view.order}
        filterCount={sheetFilters.length}
        onChangeOrder={(order) => onChange({ order })}
        onOpenSheet={onOpenSheet}
      />
      <BasisControl
        subject={subject}
        energyUnit={context.energyUnit}
        onChange={onChange}
        onOpenSheet={onOpenSheet}
      />
      <ChipRow pinned={<PersonChip person={person} onPress={() => onOpenSheet('profiles')} />}>
        <GroupChips groups={view.groups} onChange={onChange} />
      </ChipRow>
      {result && (
        <View>
          <PendingContent isPending={isPending}>
            <CountLine result={result} onChange={onChange} onOpenSheet={onOpenSheet} />
            {result.ranking.rowCount === 0 && <EmptyRanking result={result} onChange={onChange} />}
          </PendingContent>
          <ChartSwitch isChart={isChartView(view)} onChange={changeIsChart} />
        </View>
      )}
    </>
  );
}
