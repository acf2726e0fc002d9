import { useState, type ReactNode } from 'react';

import type { PastedLine, PastedList } from '@/hooks/usePastedList';
import { PastedLineRow } from '@/lib/components/recipes/PastedLineRow';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { Caption } from '@/lib/components/ui/Caption';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { TextField } from '@/lib/components/ui/TextField';
import { formatNameList } from '@/lib/nutrition/formatNameList';
import { createIngredient } from '@/lib/nutrition/recipes/recipe';

import { IngredientSheet } from './IngredientSheet';

interface Props {
  list: PastedList;
  circularFoodIds: readonly string[];
  onAdd: () => void;
  onClose: () => void;
}

function TextSheet({ list, onClose }: Props): ReactNode {
  return (
    <BottomSheet
      title="Paste a list"
      onClose={onClose}
      footer={
        <ActionButton
          label="Find the foods"
          isBusy={list.isMatching}
          disabled={list.text.trim() === ''}
          onPress={list.matchText}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        numberOfLines={8}
        label="Ingredients, one on each line"
        placeholder={'1 cup rice\n2 large eggs\n1 can (400 g) tomatoes'}
        value={list.text}
        error={list.error}
        onChangeText={list.setText}
      />
    </BottomSheet>
  );
}

function ReviewSheet({
  list,
  lines,
  circularFoodIds,
  onAdd,
  onClose,
}: Props & { lines: readonly PastedLine[] }): ReactNode {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const confirmedCount = lines.filter((line) => line.isConfirmed).length;

  function renderLineEditor(index: number): ReactNode {
    const { food, portion } = lines[index];
    return (
      <IngredientSheet
        ingredient={food ? createIngredient(food, portion ?? food.serving) : undefined}
        line={lines[index]}
        circularFoodIds={circularFoodIds}
        onChange={(ingredient) => list.correctLine(index, ingredient)}
        onClose={() => setEditedIndex(null)}
      />
    );
  }

  return (
    <>
      <BottomSheet
        title="Check each line"
        onClose={onClose}
        footer={
          <ButtonRow>
            <ActionButton
              emphasis="outlined"
              label="Edit the text"
              onPress={() => list.setText(list.text)}
            />
            <ActionButton
              label={`Add ${confirmedCount} of ${lines.length}`}
              disabled={confirmedCount === 0}
              onPress={onAdd}
            />
          </ButtonRow>
        }
      >
        <AppText tone="muted">
          {lines.length > 0
            ? 'Only ticked lines are added. Tap one to change its food or amount.'
            : 'No line reads as an ingredient.'}
        </AppText>
        {lines.length > 0 && (
          <RowGroup>
            {lines.map((line, index) => (
              <PastedLineRow
                key={index}
                {...line}
                onToggle={() => list.toggleLine(index)}
                onEdit={() => setEditedIndex(index)}
              />
            ))}
          </RowGroup>
        )}
        <Caption>
          {list.headings.length > 0 && `Skipped as headings: ${formatNameList(list.headings)}.`}
        </Caption>
      </BottomSheet>
      {editedIndex !== null && renderLineEditor(editedIndex)}
    </>
  );
}

/** Takes an ingredient list, and then shows what each line was read as. */
export function PasteSheet(props: Props): ReactNode {
  const { lines } = props.list;
  return lines ? <ReviewSheet {...props} lines={lines} /> : <TextSheet {...props} />;
}
