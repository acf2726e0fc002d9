import { useState, type ReactNode } from 'react';

import { useViewDescriber } from '@/hooks/useViewDescriber';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Section } from '@/lib/components/ui/Section';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { truncateName } from '@/lib/nutrition/recordName';
import { applyRankingParams } from '@/lib/state/rankingStore';
import { saveCurrentRanking } from '@/lib/state/savedRankingActions';
import { showToast } from '@/lib/state/toastStore';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { NameAllocator } from '@/lib/user/records/NameAllocator';
import type { SavedRanking } from '@/lib/user/records/savedRankingKind';

import { RankingNameForm } from './saved/RankingNameForm';
import { SavedRankingEditor } from './saved/SavedRankingEditor';
import { SavedRankingRow } from './saved/SavedRankingRow';

interface Props {
  defaultName: string;
  onClose: () => void;
}

export function SavedRankingsSheet({ defaultName, onClose }: Props): ReactNode {
  const rankings = useUserDataStore((data) => data.savedRankings);
  const describeParams = useViewDescriber();
  const [editedId, setEditedId] = useState<string | null>(null);
  // The sheet keeps its height while it is open.
  const [hasList] = useState(rankings.length > 0);
  const editedRanking = rankings.find((ranking) => ranking.id === editedId);
  const usedNames = rankings.map((ranking) => ranking.name);

  async function saveRanking(name: string): Promise<void> {
    await saveCurrentRanking(name);
    onClose();
    showToast(`Saved “${name}”.`);
  }

  function openRanking({ params }: SavedRanking): void {
    applyRankingParams(params);
    onClose();
  }

  const renderRanking = (ranking: SavedRanking): ReactNode => (
    <SavedRankingRow
      name={ranking.name}
      view={describeParams(ranking.params)}
      onOpen={() => openRanking(ranking)}
      onEdit={() => setEditedId(ranking.id)}
    />
  );

  const header = (
    <>
      <Section title="Save this ranking" footnote="Its basis, order and filters are saved with it.">
        <RankingNameForm
          defaultName={new NameAllocator(usedNames).allocateName(truncateName(defaultName))}
          usedNames={usedNames}
          action={{ label: 'Save ranking', icon: 'bookmark-outline' }}
          onSubmit={saveRanking}
        />
      </Section>
      {hasList && rankings.length > 0 && <Section title="Your rankings" />}
    </>
  );

  return (
    <BottomSheet title="Saved rankings" hasOwnList={hasList} onClose={onClose}>
      {hasList ? (
        <VirtualList header={header} items={rankings} renderItem={renderRanking} />
      ) : (
        header
      )}
      {editedRanking && (
        <SavedRankingEditor ranking={editedRanking} onClose={() => setEditedId(null)} />
      )}
    </BottomSheet>
  );
}
