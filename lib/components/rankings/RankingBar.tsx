import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Person } from '@/lib/nutrition/person/person';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { ScopeSwitch } from './ScopeSwitch';
import { SubjectButton } from './SubjectButton';
import { IconButton } from '../ui/IconButton';

interface Props {
  subject: RankingSubject;
  person: Person;
  isEveryday: boolean;
  /** Names the subject in place of the minor buttons, once its title has scrolled away. */
  isCollapsed: boolean;
  onChangeScope: (isEveryday: boolean) => void;
  onOpenSheet: (name: 'target' | 'about' | 'saved' | 'export') => void;
  /** For a ranking above another screen. Saved rankings belong to the tab, so it has none. */
  onBack?: () => void;
}

/** The bar that stays in view above a ranking. */
export function RankingBar({
  subject,
  person,
  isEveryday,
  isCollapsed,
  onChangeScope,
  onOpenSheet,
  onBack,
}: Props): ReactNode {
  const styles = useStyles();
  const { isCompact, isSingleColumn } = useLayout();
  const showsSubject = !isSingleColumn && isCollapsed;
  // A small phone has no room for Back, the subject and Export together.
  const showsExport = !(showsSubject && isCompact && onBack);
  const aboutLabel = `About ${subject.name}`;
  return (
    <View
      style={[
        layoutStyles.column,
        styles.bar,
        onBack && styles.withBack,
        isCollapsed && styles.collapsed,
      ]}
    >
      {onBack && <IconButton icon="chevron-back" label="Back" tone="strong" onPress={onBack} />}
      <ScopeSwitch isEveryday={isEveryday} onChange={onChangeScope} />
      <View style={showsSubject ? [styles.end, layoutStyles.fill] : styles.end}>
        {showsSubject && (
          <SubjectButton
            subject={subject}
            person={person}
            showsPersonName={!isCompact && !onBack}
            onPress={() => onOpenSheet('target')}
          />
        )}
        {!showsSubject && (
          <IconButton
            icon="information-circle-outline"
            label={aboutLabel}
            onPress={() => onOpenSheet('about')}
          />
        )}
        {!showsSubject && !onBack && (
          <IconButton
            icon="bookmark-outline"
            label="Saved rankings"
            onPress={() => onOpenSheet('saved')}
          />
        )}
        {showsExport && (
          <IconButton
            icon="share-outline"
            label="Export"
            testID="export-menu"
            onPress={() => onOpenSheet('export')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  withBack: { paddingLeft: spacing.xs },
  collapsed: { borderBottomColor: theme.hairline },
  end: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
}));
