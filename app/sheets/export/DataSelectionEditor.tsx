import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { CompareBasisToggle } from '@/lib/components/compare/CompareBasisToggle';
import { AppText } from '@/lib/components/ui/AppText';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import {
  getDefaultSelection,
  type DataRequest,
  type DataSelection,
} from '@/lib/export/data/dataRequest';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { NutrientChecklist } from './NutrientChecklist';

interface Props {
  request: DataRequest;
  selection: DataSelection;
  onChange: (selection: DataSelection) => void;
}

/** Memoised, so that an export's progress does not render the list again. */
export const DataSelectionEditor = memo(function DataSelectionEditor({
  request,
  selection,
  onChange,
}: Props): ReactNode {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const viewIds = [...getDefaultSelection(request, nutrients).nutrientIds];
  const shortcuts = [
    ...(viewIds.length < nutrients.length ? [{ text: 'In this view', ids: viewIds }] : []),
    { text: 'All nutrients', ids: nutrients.map(({ id }) => id) },
    { text: 'None', ids: [] },
  ];
  const selectedShortcut = shortcuts.find(
    ({ ids }) =>
      ids.length === selection.nutrientIds.size && ids.every((id) => selection.nutrientIds.has(id))
  );

  const header = (
    <>
      <AppText tone="muted">
        A CSV file with a row for each food and a column for each nutrient that you tick.
      </AppText>
      <CompareBasisToggle
        bases={request.bases}
        value={selection.basis}
        energyUnit={energyUnit}
        testIdPrefix="data-basis"
        onChange={(basis) => onChange({ ...selection, basis })}
      />
      <View role="radiogroup" aria-label="Nutrients" style={layoutStyles.wrap}>
        {shortcuts.map((shortcut) => (
          <ToggleChip
            key={shortcut.text}
            role="radio"
            text={shortcut.text}
            isSelected={shortcut === selectedShortcut}
            onPress={() => onChange({ ...selection, nutrientIds: new Set(shortcut.ids) })}
          />
        ))}
      </View>
    </>
  );
  return (
    <NutrientChecklist
      selectedIds={selection.nutrientIds}
      header={header}
      onChange={(nutrientIds) => onChange({ ...selection, nutrientIds })}
    />
  );
});
