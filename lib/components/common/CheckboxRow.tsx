import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ title, detail, value, isChecked, onPress }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={[title, detail, value].filter(Boolean).join(', ')}
      style={useStyles().row}
      onPress={onPress}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isChecked ? 'accent' : 'muted'}
      />
      <View style={layoutStyles.fill}>
        <View style={!isSingleColumn && layoutStyles.spread}>
          <AppText
            variant="bodyStrong"
            tone={isChecked ? 'strong' : 'muted'}
            style={!isSingleColumn && layoutStyles.spreadText}
          >
            {title}
          </AppText>
          <Caption variant="cell">{value}</Caption>
        </View>
        <Caption>{detail}</Caption>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: DENSE_PADDING,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: theme.hairline,
  },
}));
