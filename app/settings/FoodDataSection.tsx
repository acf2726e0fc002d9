import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { TableSummary } from '@/lib/components/settings/TableSummary';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { reinstallOpenCatalog } from '@/lib/state/startupStore';

const LABEL_NOTE =
  'Short names, everyday foods, forms, servings, search aliases and estimated added sugars are ' +
  'Pith’s own. They are model-labelled, and can be wrong.';

export function FoodDataSection(): ReactNode {
  const { tables, version } = useCatalog().repository.getDetails();
  return (
    <Section title="Food data" footnote={LABEL_NOTE}>
      <RowGroup>
        {tables.map((table) => (
          <TableSummary key={table.id} table={table} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow icon="server-outline" title="Database version" detail={version} />
        <ListRow
          icon="refresh"
          title="Reinstall data"
          detail="Copies the food tables again. Your own data stays."
          onPress={reinstallOpenCatalog}
        />
      </RowGroup>
    </Section>
  );
}
