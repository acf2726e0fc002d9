import { useState, type ReactNode } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useShareFile } from '@/hooks/useShareFile';
import { ExportButtons } from '@/lib/components/common/ExportButtons';
import { createComparisonCsv } from '@/lib/export/createComparisonCsv';
import { createComparisonHandoutContent } from '@/lib/export/handouts/comparisonHandout';
import type { Comparison } from '@/lib/nutrition/compare/comparison';

import { HandoutSheet } from '../sheets/HandoutSheet';

interface Props {
  comparison: Comparison | null;
  significantOnly: boolean;
  isPending: boolean;
}

export function ComparisonExports({ comparison, significantOnly, isPending }: Props): ReactNode {
  const csvFormat = useSetting('csvFormat');
  const shareFile = useShareFile();
  const [isSharingPdf, setIsSharingPdf] = useState(false);
  if (!comparison) return null;
  return (
    <>
      <ExportButtons
        disabled={isPending}
        onSharePdf={() => setIsSharingPdf(true)}
        onExportCsv={() =>
          shareFile(createComparisonCsv(comparison, significantOnly, csvFormat, new Date()))
        }
      />
      {isSharingPdf && (
        <HandoutSheet
          content={createComparisonHandoutContent(comparison, significantOnly)}
          onClose={() => setIsSharingPdf(false)}
        />
      )}
    </>
  );
}
