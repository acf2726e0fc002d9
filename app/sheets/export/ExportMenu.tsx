import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useDataExport } from '@/hooks/useDataExport';
import { useSetting } from '@/hooks/useSetting';
import { useShareFile } from '@/hooks/useShareFile';
import { ExportProgress } from '@/lib/components/common/ExportProgress';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import {
  describeSelection,
  getDefaultSelection,
  type DataRequest,
} from '@/lib/export/data/dataRequest';
import type { ExportFile } from '@/lib/export/exportFile';
import type { CsvFormat } from '@/lib/export/formatCsv';
import type { HandoutContent } from '@/lib/export/handouts/handout';
import { describeCompareBasis } from '@/lib/nutrition/compare/compareBasis';
import { spacing } from '@/lib/theme/tokens';

import { DataExportSheet } from './DataExportSheet';
import { HandoutSheet } from '../HandoutSheet';

interface AvailableExports {
  /** One sentence on what is exported. */
  description: string;
  csv?: { detail: string; createFile(format: CsvFormat, date: Date): ExportFile };
  dataRequest: DataRequest;
  createHandoutContent(): HandoutContent;
}

export type ExportOptions = AvailableExports | { blockingReason: string };

/** A sheet that replaces the menu. It keeps the data that was on screen when it opened. */
type NextSheet = { handoutContent: HandoutContent } | { dataRequest: DataRequest };

interface Props {
  options: ExportOptions;
  onClose: () => void;
}

/** The exports of a ranking, a comparison or a food. */
export function ExportMenu({ options, onClose }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const csvFormat = useSetting('csvFormat');
  const energyUnit = useSetting('energyUnit');
  const shareFile = useShareFile();
  const { progressPercent, error, startExport, cancelExport } = useDataExport(onClose);
  const [nextSheet, setNextSheet] = useState<NextSheet | null>(null);

  if (nextSheet) {
    return 'dataRequest' in nextSheet ? (
      <DataExportSheet request={nextSheet.dataRequest} onClose={onClose} />
    ) : (
      <HandoutSheet content={nextSheet.handoutContent} onClose={onClose} />
    );
  }

  const exports = 'blockingReason' in options ? null : options;
  const isDisabled = !exports || progressPercent !== null;
  const selection = exports && getDefaultSelection(exports.dataRequest, nutrients);

  function exportCsv(): void {
    if (exports?.csv) shareFile(exports.csv.createFile(csvFormat, new Date()));
    onClose();
  }

  return (
    <BottomSheet title="Export" onClose={onClose}>
      <AppText tone="muted">
        {'blockingReason' in options ? options.blockingReason : options.description}
      </AppText>
      <RowGroup>
        {(!exports || exports.csv) && (
          <ListRow
            icon="grid-outline"
            title="Export CSV"
            detail={exports?.csv?.detail}
            testID="export-csv"
            disabled={isDisabled}
            onPress={exportCsv}
          />
        )}
        {progressPercent === null ? (
          <ListRow
            icon="server-outline"
            title="All data"
            detail={
              selection &&
              `${describeSelection(exports.dataRequest, selection)}, ${describeCompareBasis(selection.basis, energyUnit)}, for Excel, R or Python`
            }
            testID="export-data"
            disabled={isDisabled}
            onPress={() => selection && startExport(exports.dataRequest, selection)}
            control={
              <IconButton
                icon="options-outline"
                tone="accent"
                caption="Nutrients"
                label="Choose nutrients"
                disabled={isDisabled}
                onPress={() => exports && setNextSheet({ dataRequest: exports.dataRequest })}
              />
            }
          />
        ) : (
          <View style={styles.progress}>
            <ExportProgress percent={progressPercent} onCancel={cancelExport} />
          </View>
        )}
        <ListRow
          icon="document-text-outline"
          title="Share as PDF"
          detail="A handout to print or send"
          disabled={isDisabled}
          onPress={() =>
            exports && setNextSheet({ handoutContent: exports.createHandoutContent() })
          }
        />
      </RowGroup>
      <ErrorText message={error} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingVertical: 11 },
});
