import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFoodLabels } from '@/hooks/useFoodLabels';
import { useOmittedFoods, type OmittedFood } from '@/hooks/useOmittedFoods';
import { describeFood } from '@/lib/components/common/describeFood';
import { PickerRow } from '@/lib/components/common/PickerRow';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { SearchField } from '@/lib/components/ui/SearchField';
import { Section } from '@/lib/components/ui/Section';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import type { LinkParams } from '@/lib/nutrition/linkParams';
import { formatCount } from '@/lib/nutrition/numbers';
import { describeOmission, type Omission } from '@/lib/nutrition/ranking/omissions';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  title?: string;
  omissions: readonly Omission[];
  /** The link parameters with which a food opens. */
  foodParams: LinkParams;
  onClose: () => void;
}

export function OmittedSheet({
  title = 'Not ranked',
  omissions,
  foodParams,
  onClose,
}: Props): ReactNode {
  const { openFood } = useAppNavigation();
  const [query, setQuery] = useState('');
  const items = useOmittedFoods(omissions, query);
  const { getSourceLabel, showsLocalName } = useFoodLabels(
    useMemo(() => items.map(({ food }) => food.index), [items])
  );

  const renderItem = ({ food, omission }: OmittedFood): ReactNode => (
    <PickerRow
      title={food.title}
      detail={joinDetails([
        describeFood(food, showsLocalName),
        getSourceLabel(food),
        omission.describeFood(food),
      ])}
      endIcon="chevron-forward"
      onPress={() => openFood(food.id, foodParams)}
    />
  );

  const header = (
    <View style={layoutStyles.tightStack}>
      <RowGroup>
        {omissions.map((omission) => (
          <ListRow
            key={omission.summary}
            title={describeOmission(omission)}
            detail={omission.explanation}
          />
        ))}
      </RowGroup>
      <SearchField
        label="Find a food in this list"
        placeholder="Find a food"
        value={query}
        onChangeText={setQuery}
      />
      {items.length > 0 ? (
        <Section title={formatCount(items.length, 'food')} />
      ) : (
        <StatusMessage
          icon="search-outline"
          title="No foods found"
          message="The food may be in the ranking, or a filter may hide it."
        />
      )}
    </View>
  );

  return (
    <BottomSheet title={title} hasOwnList onClose={onClose}>
      <VirtualList items={items} renderItem={renderItem} header={header} />
    </BottomSheet>
  );
}
