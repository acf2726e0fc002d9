import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Restore } from '@/hooks/useRestore';
import { Notice } from '@/lib/components/common/Notice';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { SwitchRow } from '@/lib/components/ui/SwitchRow';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { formatNameList } from '@/lib/nutrition/formatNameList';
import { formatCount, formatInteger } from '@/lib/nutrition/numbers';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import type { Conflict, RestoreSummary } from '@/lib/user/merge/summarizeRestore';

import { ConflictCard, ResolutionControl } from './ConflictCard';

const MAX_LISTED_COUNT = 5;

function listVersionConflicts({ conflicts }: RestoreSummary): Conflict[] {
  return conflicts.filter(({ kind }) => kind !== 'settings');
}

/** A long review scrolls in a virtualised list of its own. */
export function isLongReview(summary: RestoreSummary): boolean {
  return listVersionConflicts(summary).length > MAX_LISTED_COUNT;
}

function describeWarnings(warnings: readonly string[]): string {
  const unlistedCount = warnings.length - MAX_LISTED_COUNT;
  const lines = warnings.slice(0, MAX_LISTED_COUNT);
  if (unlistedCount > 0) lines.push(`The same goes for ${formatInteger(unlistedCount)} more.`);
  return lines.join('\n');
}

interface Props {
  summary: RestoreSummary;
  onResolve: Restore['resolveConflicts'];
}

/** What a restore will add, change and skip, with a control for each choice. */
export function RestoreReview({ summary, onResolve }: Props): ReactNode {
  const { additions, warnings } = summary;
  const versionConflicts = listVersionConflicts(summary);
  const settingConflicts = summary.conflicts.filter(({ kind }) => kind === 'settings');

  function renderSetting(conflict: Conflict): ReactNode {
    const [{ label, current, incoming }] = conflict.differences;
    const isReplaced = conflict.resolution === 'replace';
    return (
      <SwitchRow
        key={conflict.path}
        label={`${label}: ${incoming}`}
        detail={isReplaced ? `Will change from ${current}` : `Skipped: yours stays ${current}`}
        value={isReplaced}
        onChange={(shouldReplace) => onResolve([conflict], shouldReplace ? 'replace' : 'skip')}
      />
    );
  }

  const renderConflict = (conflict: Conflict): ReactNode => (
    <View key={conflict.path} style={styles.conflict}>
      <ConflictCard conflict={conflict} onResolve={onResolve} />
    </View>
  );

  const header = (
    <View style={layoutStyles.stack}>
      {warnings.length > 0 && <Notice tone="caution" text={describeWarnings(warnings)} />}
      {additions.length > 0 && (
        <Section title="This will add">
          <RowGroup>
            {additions.map(({ noun, labels }) => (
              <ListRow
                key={noun}
                icon="add-circle-outline"
                title={formatCount(labels.length, `new ${noun}`)}
                detail={formatNameList(labels, MAX_LISTED_COUNT)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {settingConflicts.length > 0 && (
        <Section title="Settings in this file">
          <RowGroup>{settingConflicts.map(renderSetting)}</RowGroup>
        </Section>
      )}
      {versionConflicts.length > 1 && (
        <Section
          title={`${formatInteger(versionConflicts.length)} differ from yours`}
          footnote="Choose for all of them here, or for each below."
        >
          <ResolutionControl
            label="All that differ"
            conflicts={versionConflicts}
            onResolve={onResolve}
          />
        </Section>
      )}
    </View>
  );

  if (isLongReview(summary)) {
    return <VirtualList header={header} items={versionConflicts} renderItem={renderConflict} />;
  }
  return (
    <View>
      {header}
      {versionConflicts.map(renderConflict)}
    </View>
  );
}

const styles = StyleSheet.create({ conflict: { paddingTop: spacing.md } });
