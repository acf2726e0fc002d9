import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/lib/nutrition/numbers';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';

import { BasisTabs } from './BasisTabs';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';

interface Props {
  subject: RankingSubject;
  energyUnit: EnergyUnit;
  onChange: (update: ViewUpdate) => void;
  onOpenSheet: (name: 'about' | 'score-nutrients') => void;
}

/** The basis tabs or, for a subject with a fixed basis, a line that states it. */
export function BasisControl({ subject, energyUnit, onChange, onOpenSheet }: Props): ReactNode {
  const styles = useStyles();
  const { selectedNutrientIds } = subject;
  if (selectedNutrientIds) {
    const text =
      selectedNutrientIds.length > 0
        ? formatCount(selectedNutrientIds.length, 'nutrient')
        : 'All nutrients';
    return (
      <View style={[layoutStyles.spread, styles.container]}>
        <View style={styles.text}>
          <BasisTabs
            subject={subject}
            bases={subject.bases}
            energyUnit={energyUnit}
            onChange={(basis) => onChange({ basis })}
          />
        </View>
        <TextButton
          text={text}
          icon="chevron-down"
          onPress={() => onOpenSheet('score-nutrients')}
        />
      </View>
    );
  }
  if (subject.basis !== null) {
    return (
      <View style={styles.container}>
        <BasisTabs
          subject={subject}
          energyUnit={energyUnit}
          onChange={(basis) => onChange({ basis })}
        />
      </View>
    );
  }
  const { inverseTarget } = subject;
  return (
    <View style={[layoutStyles.spread, styles.container]}>
      <AppText variant="small" tone="muted" style={styles.text}>
        {subject.basisNote}
      </AppText>
      {inverseTarget ? (
        <TextButton
          text="Flip"
          label="Flip the ratio"
          icon="swap-horizontal"
          onPress={() => onChange({ target: inverseTarget })}
        />
      ) : (
        <TextButton text="How it works" onPress={() => onOpenSheet('about')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    marginTop: -4,
    marginBottom: 1,
    borderBottomWidth: 1,
    borderBottomColor: theme.hairline,
  },
  text: { ...layoutStyles.spreadText, flexBasis: 120 },
}));
