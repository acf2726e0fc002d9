import type { ReactNode } from 'react';

import { IconButton } from '../ui/IconButton';

interface Props {
  disabled?: boolean;
  onSharePdf: () => void;
  onExportCsv: () => void;
}

export function ExportButtons({ disabled, onSharePdf, onExportCsv }: Props): ReactNode {
  return (
    <>
      <IconButton
        icon="document-text-outline"
        caption="PDF"
        label="Share as PDF"
        disabled={disabled}
        onPress={onSharePdf}
      />
      <IconButton
        icon="share-outline"
        caption="CSV"
        label="Export CSV"
        testID="export-csv"
        disabled={disabled}
        onPress={onExportCsv}
      />
    </>
  );
}
