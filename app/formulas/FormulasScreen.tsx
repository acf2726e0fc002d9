import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppliedFormulaId } from '@/hooks/useAppliedFormulaId';
import { useCatalog } from '@/hooks/useCatalog';
import { usePickedBackup } from '@/hooks/usePickedBackup';
import { useSetting } from '@/hooks/useSetting';
import { FormulaCard } from '@/lib/components/formulas/FormulaCard';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { Section } from '@/lib/components/ui/Section';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { describeBasis } from '@/lib/nutrition/basis';
import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';
import { formatCount } from '@/lib/nutrition/numbers';
import type { Formula } from '@/lib/nutrition/scores/formula';
import { findPreset, PRESETS } from '@/lib/nutrition/scores/presets';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { useApplyFormula } from './useApplyFormula';
import { NEW_FORMULA_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RestoreSheet } from '../sheets/RestoreSheet';

/** A string is a heading. */
type Item = Formula | string;

const getItemType = (item: Item): string => typeof item;

function listItems(formulas: readonly Formula[]): Item[] {
  const ownItems = formulas.length > 0 ? ['Your formulas', ...formulas] : [];
  return [...ownItems, 'Presets', ...PRESETS];
}

function describeFormula({ id, terms }: Formula, energyUnit: EnergyUnit): string {
  const basis = findPreset(id)?.basis;
  return basis
    ? capitalizeFirst(describeBasis(basis, energyUnit))
    : formatCount(terms.length, 'nutrient');
}

export function FormulasScreen(): ReactNode {
  const { nutrients } = useCatalog();
  const { openFormula } = useAppNavigation();
  const { pickBackup, pickedBackup, clearPickedBackup } = usePickedBackup('formula');
  const applyFormula = useApplyFormula();
  const appliedId = useAppliedFormulaId();
  const energyUnit = useSetting('energyUnit');
  const formulas = useUserDataStore((data) => data.formulas);
  const items = useMemo(() => listItems(formulas), [formulas]);

  const renderItem = useCallback(
    (item: Item) =>
      typeof item === 'string' ? (
        <Section title={item} />
      ) : (
        <FormulaCard
          formula={item}
          subtitle={describeFormula(item, energyUnit)}
          nutrients={nutrients}
          isApplied={item.id === appliedId}
          onOpen={openFormula}
          onApply={applyFormula}
        />
      ),
    [energyUnit, nutrients, appliedId, openFormula, applyFormula]
  );

  const header = (
    <View style={layoutStyles.stack}>
      <TabTitle title="Formulas" subtitle="Score foods on several nutrients at once">
        <IconButton
          icon="download-outline"
          caption="Import"
          label="Import a formula"
          onPress={pickBackup}
        />
      </TabTitle>
      <ActionButton label="New formula" icon="add" onPress={() => openFormula(NEW_FORMULA_ID)} />
    </View>
  );

  return (
    <ScreenFrame>
      <VirtualList
        header={header}
        items={items}
        renderItem={renderItem}
        getItemType={getItemType}
      />
      {pickedBackup && (
        <RestoreSheet backup={pickedBackup} subject="formula" onClose={clearPickedBackup} />
      )}
    </ScreenFrame>
  );
}
