import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { Notice } from '@/lib/components/common/Notice';
import { TargetLine } from '@/lib/components/person/TargetLine';
import { AppText } from '@/lib/components/ui/AppText';
import { Caption } from '@/lib/components/ui/Caption';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { TextButton } from '@/lib/components/ui/TextButton';
import { listDailyShareInputs } from '@/lib/nutrition/dailyShare';
import { groupByCategory } from '@/lib/nutrition/groupByCategory';
import { INTAKE_STANDARDS } from '@/lib/nutrition/person/standards/intakeStandards';
import { describeCoverage, isListedRow, listTargetRows } from '@/lib/nutrition/person/targetRows';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import type { UserProfile } from '@/lib/user/records/profileKind';

import { TargetSheet } from './TargetSheet';
import { NutrientPicker } from '../sheets/NutrientPicker';

const UPPER_LEVEL_NOTE =
  'These values are for healthy people. A serving is marked if it passes a limit, or has at least 90% of an upper level. Vitamin A’s upper level applies to retinol, and folate’s to folic acid.';

export function TargetList({ profile }: { profile: UserProfile }): ReactNode {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const [selectedId, setSelectedId] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rows = useMemo(() => listTargetRows(profile, nutrients), [profile, nutrients]);
  const sections = groupByCategory(rows.filter(isListedRow), (row) => row.nutrient);
  // Selecting a nutrient's equivalents opens that nutrient's own target.
  const selectedRow = rows.find((row) =>
    listDailyShareInputs(row.nutrient.id).includes(selectedId)
  );
  const coverage = describeCoverage(profile);
  return (
    <>
      <View>
        <View style={layoutStyles.spread}>
          <AppText variant="heading" tone="strong" headingLevel={2}>
            Daily targets
          </AppText>
          <TextButton
            text="Add"
            label="Add a target"
            icon="add"
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        {coverage.isCovered ? (
          <Caption>{coverage.text}</Caption>
        ) : (
          <Notice tone="caution" text={coverage.text} />
        )}
      </View>
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {items.map((row) => (
              <TargetLine
                key={row.nutrient.id}
                row={row}
                energyUnit={energyUnit}
                onSelect={setSelectedId}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Caption>{`${UPPER_LEVEL_NOTE} Source: ${INTAKE_STANDARDS[profile.standardId].citation}.`}</Caption>
      {isPickerOpen && (
        <NutrientPicker
          onSelect={({ id }) => setSelectedId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedRow && (
        <TargetSheet
          key={selectedId}
          profile={profile}
          row={selectedRow}
          onClose={() => setSelectedId('')}
        />
      )}
    </>
  );
}
