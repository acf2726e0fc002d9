import type { ReactNode } from 'react';

import { useLayout } from '@/lib/theme/useLayout';

import { RowGroup } from './RowGroup';
import { Section } from './Section';
import { TableCell } from './TableCell';
import { TableRow, type TableColumn } from './TableRow';

interface Props {
  title: string;
  columns: readonly TableColumn[];
  children: ReactNode;
}

export function TableSection({ title, columns, children }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const headerCells = columns.map((column, index) => (
    <TableCell key={index} variant="captionStrong" tone="muted" numberOfLines={2}>
      {column.title}
    </TableCell>
  ));
  return (
    <Section title={title}>
      <RowGroup>
        {!isSingleColumn && <TableRow columns={columns} name="" cells={headerCells} />}
        {children}
      </RowGroup>
    </Section>
  );
}
