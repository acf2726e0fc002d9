import type { ReactNode } from 'react';

import { formatCount } from '@/lib/nutrition/numbers';
import type { CatalogDetails, TableDetails } from '@/lib/nutrition/table';

import { joinDetails } from '../common/describeFood';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const LABEL_NOTE =
  'Short names, everyday foods, variants, servings, search aliases and estimated added sugars come ' +
  'from Pith’s own model-labelled rules, and can be wrong.';

function describeTable({ edition, foodCount, nutrientCount, credit }: TableDetails): string {
  const counts = [formatCount(foodCount, 'food'), formatCount(nutrientCount, 'nutrient')];
  return `${joinDetails([edition, ...counts])}\n${credit}`;
}

export function DataSources({ details }: { details: CatalogDetails }): ReactNode {
  return (
    <Section title="Food data" footnote={LABEL_NOTE}>
      <RowGroup>
        {details.tables.map((table) => (
          <ListRow key={table.id} title={table.name} detail={describeTable(table)} />
        ))}
        <ListRow title="Database version" value={details.version} />
      </RowGroup>
    </Section>
  );
}
