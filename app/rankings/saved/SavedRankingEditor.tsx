import { useState, type ReactNode } from 'react';

import { useFormAction } from '@/hooks/useAsyncAction';
import { useViewDescriber } from '@/hooks/useViewDescriber';
import { Notice } from '@/lib/components/common/Notice';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { listOtherNames } from '@/lib/nutrition/recordName';
import { deleteNamedRecord } from '@/lib/state/deleteNamedRecord';
import { getRankingParams } from '@/lib/state/rankingStore';
import {
  renameSavedRanking,
  retargetSavedRanking,
  updateSavedRanking,
} from '@/lib/state/savedRankingActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { SavedRanking } from '@/lib/user/records/savedRankingKind';

import { RankingNameForm } from './RankingNameForm';
import { TargetPicker } from '../TargetPicker';

interface Props {
  ranking: SavedRanking;
  onClose: () => void;
}

export function SavedRankingEditor({ ranking, onClose }: Props): ReactNode {
  const rankings = useUserDataStore((data) => data.savedRankings);
  const describeParams = useViewDescriber();
  const { runAction, error } = useFormAction(describeWriteFailure);
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  const { description, hasTarget } = describeParams(ranking.params);
  const otherNames = listOtherNames(rankings, ranking.id);
  const runAndClose = (action: () => Promise<void>): void =>
    runAction(() => action().then(onClose));

  return (
    <BottomSheet title={ranking.name} onClose={onClose}>
      {!hasTarget && (
        <Notice
          tone="caution"
          text="The formula or nutrient that this ranked by is gone. Its filters are kept."
        />
      )}
      <Caption variant="body">{description}</Caption>
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title="Rank by something else"
          detail="Keeps its filters"
          endIcon="chevron-forward"
          onPress={() => setIsPickingTarget(true)}
        />
        <ListRow
          icon="refresh"
          title="Update"
          detail={`Replace with what Rankings shows: ${describeParams(getRankingParams()).description}`}
          onPress={() => runAndClose(() => updateSavedRanking(ranking))}
        />
      </RowGroup>
      <RankingNameForm
        initialText={ranking.name}
        usedNames={otherNames}
        action={{ label: 'Rename', emphasis: 'outlined' }}
        onSubmit={(name) => renameSavedRanking(ranking, name).then(onClose)}
      />
      <ErrorText message={error} />
      <ActionButton
        emphasis="danger"
        icon="trash-outline"
        label="Delete"
        onPress={() => runAndClose(() => deleteNamedRecord('savedRankings', ranking))}
      />
      {isPickingTarget && (
        <TargetPicker
          onSelect={(target) => runAndClose(() => retargetSavedRanking(ranking, target))}
          onClose={() => setIsPickingTarget(false)}
        />
      )}
    </BottomSheet>
  );
}
