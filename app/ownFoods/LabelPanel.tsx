import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import type { LabelFormState } from '@/hooks/useLabelForm';
import { AppText } from '@/lib/components/ui/AppText';
import { Caption } from '@/lib/components/ui/Caption';
import { Panel } from '@/lib/components/ui/Panel';
import { TextButton } from '@/lib/components/ui/TextButton';
import { LABEL_FORMATS, listLineBlocks } from '@/lib/nutrition/own/label/labelFormats';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';

import { LabelBasisFields } from './LabelBasisFields';
import { LabelLineField } from './LabelLineField';
import { NutrientPicker } from '../sheets/NutrientPicker';

/** An imported food can have over a hundred lines. */
const MAX_FOLDED_BLOCK_LENGTH = 20;

export function LabelPanel({ form }: { form: LabelFormState }): ReactNode {
  const styles = useStyles();
  const { nutrients } = useCatalog();
  const [isPicking, setIsPicking] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  if (form.invalidFields.length > 0 && !isExpanded) setIsExpanded(true);

  const { format, extraKeys } = form.values;
  const allBlocks = listLineBlocks(format, extraKeys, nutrients).filter(({ length }) => length > 0);
  const blocks = isExpanded
    ? allBlocks
    : allBlocks.map((block) => block.slice(0, MAX_FOLDED_BLOCK_LENGTH));
  const lines = blocks.flat();
  const foldedCount = allBlocks.flat().length - lines.length;

  function addLine(nutrientId: string): void {
    setIsExpanded(true);
    form.updateValues({ extraKeys: [...extraKeys, nutrientId] });
  }

  return (
    <Panel>
      <View>
        <AppText variant="largeValue" tone="strong" headingLevel={2}>
          {LABEL_FORMATS[format].title}
        </AppText>
        <Caption>
          {
            'Type it as printed: 20%, 400 IU, <0.5 and trace all work. An empty line is not measured, never 0.'
          }
        </Caption>
      </View>
      <LabelBasisFields form={form} />
      <View>
        {blocks.map((block, blockIndex) => (
          <View key={blockIndex} style={blockIndex === 0 ? styles.firstBlock : styles.block}>
            {block.map((line) => (
              <LabelLineField
                key={line.key}
                form={form}
                line={line}
                nextLine={lines[lines.indexOf(line) + 1]}
              />
            ))}
          </View>
        ))}
        <View style={layoutStyles.spread}>
          <TextButton text="Add a nutrient" icon="add" onPress={() => setIsPicking(true)} />
          {foldedCount > 0 && (
            <TextButton text={`Show ${foldedCount} more`} onPress={() => setIsExpanded(true)} />
          )}
        </View>
      </View>
      {isPicking && (
        <NutrientPicker
          disabledIds={allBlocks.flat().flatMap(({ key, nutrient }) => [key, nutrient.id])}
          onSelect={({ id }) => addLine(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  firstBlock: { borderTopWidth: 6, borderTopColor: theme.text.body },
  block: { borderTopWidth: 3, borderTopColor: theme.text.body },
}));
