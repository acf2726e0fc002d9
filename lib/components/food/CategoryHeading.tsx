import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

import { useTableStyles } from './useTableStyles';
import { COLUMN_TITLES, ValueColumns } from './ValueColumns';
import { AppText } from '../ui/AppText';

interface Props {
  title: string;
  portionWeight: string;
}

export const CategoryHeading = memo(function CategoryHeading({
  title,
  portionWeight,
}: Props): ReactNode {
  const styles = useTableStyles();
  const { isSingleColumn } = useLayout();
  return (
    <View style={styles.headingBackdrop}>
      <View style={[styles.heading, styles.content]}>
        <View style={isSingleColumn ? layoutStyles.spread : styles.firstLine}>
          <AppText variant="name" tone="strong" headingLevel={2} style={layoutStyles.shrink}>
            {title}
          </AppText>
          <AppText variant="bodyStrong">{`In ${portionWeight}`}</AppText>
        </View>
        {!isSingleColumn && <ValueColumns {...COLUMN_TITLES} />}
      </View>
    </View>
  );
});
