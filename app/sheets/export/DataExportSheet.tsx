import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useDataExport } from '@/hooks/useDataExport';
import { ExportProgress } from '@/lib/components/common/ExportProgress';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import {
  describeSelection,
  getDefaultSelection,
  type DataRequest,
} from '@/lib/export/data/dataRequest';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { DataSelectionEditor } from './DataSelectionEditor';

interface Props {
  request: DataRequest;
  onClose: () => void;
}

/** Chooses the nutrients and the basis of a full-data export, and runs it. */
export function DataExportSheet({ request, onClose }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const [selection, setSelection] = useState(() => getDefaultSelection(request, nutrients));
  const { progressPercent, error, startExport, cancelExport } = useDataExport(onClose);
  const isEmpty = selection.nutrientIds.size === 0;

  const footer =
    progressPercent === null ? (
      <>
        <ErrorText message={error} />
        <ActionButton
          label={
            isEmpty
              ? 'Tick a nutrient to export'
              : `Export ${describeSelection(request, selection)}`
          }
          testID="confirm-export-data"
          disabled={isEmpty}
          onPress={() => startExport(request, selection)}
        />
      </>
    ) : (
      <ExportProgress percent={progressPercent} onCancel={cancelExport} />
    );
  return (
    <BottomSheet title="All data" hasOwnList footer={footer} onClose={onClose}>
      <PendingContent isPending={progressPercent !== null} style={layoutStyles.fill}>
        <DataSelectionEditor request={request} selection={selection} onChange={setSelection} />
      </PendingContent>
    </BottomSheet>
  );
}
