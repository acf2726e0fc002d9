import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { useShareFile } from '@/hooks/useShareFile';
import { formatCsvHeader } from '@/lib/export/formatCsv';
import { listTemplateColumns } from '@/lib/user/foodImport/importFormat';

export function useShareTemplate(): () => void {
  const { nutrients } = useCatalog();
  const csvFormat = useSetting('csvFormat');
  const shareFile = useShareFile();
  return () =>
    shareFile({
      baseName: 'pith-foods-template-per-100-g',
      type: 'csv',
      content: formatCsvHeader(listTemplateColumns(nutrients), csvFormat),
    });
}
