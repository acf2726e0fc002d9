import { useState, type ReactNode } from 'react';

import { toggleItem } from '@/lib/nutrition/toggleItem';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  tableNamesByCategory: ReadonlyMap<string, readonly string[]>;
  showsTableNames: boolean;
  categories: readonly string[];
  onChange: (changes: { categories: string[] }) => void;
}

export function CategoryFilter({
  tableNamesByCategory,
  categories,
  showsTableNames,
  onChange,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <ListRow
        title="Categories"
        value={categories.length === 0 ? 'All' : `${categories.length} chosen`}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {(isExpanded ? [...tableNamesByCategory.keys()] : categories).map((category) => (
        <ListRow
          key={category}
          role="checkbox"
          title={category}
          detail={showsTableNames ? tableNamesByCategory.get(category)?.join(', ') : null}
          aria-checked={categories.includes(category)}
          endIcon={categories.includes(category) ? 'checkbox' : 'square-outline'}
          onPress={() => onChange({ categories: toggleItem(categories, category) })}
        />
      ))}
    </RowGroup>
  );
}
