import type { ReactNode } from 'react';

import type { FoodImport, PickedFoodFile } from '@/hooks/useFoodImport';
import { ProgressLine } from '@/lib/components/restore/ProgressLine';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { formatCount } from '@/lib/nutrition/numbers';

import { ImportPreview } from './ImportPreview';
import { useShareTemplate } from './useShareTemplate';

const TITLE = 'Import foods';

interface Props extends FoodImport {
  pickedFile: PickedFoodFile;
}

export function ImportSheet({
  pickedFile,
  progress,
  error,
  confirmImport,
  cancelImport,
}: Props): ReactNode {
  const shareTemplate = useShareTemplate();
  if (pickedFile.status !== 'valid') {
    return (
      <BottomSheet title={TITLE} onClose={cancelImport}>
        {pickedFile.status === 'reading' ? (
          <StatusMessage
            icon="hourglass-outline"
            title="Reading the file…"
            message="Nothing changes until you confirm."
          />
        ) : (
          <StatusMessage
            icon="alert-circle-outline"
            title="This file cannot be imported"
            message={pickedFile.message}
            actions={[
              { label: 'OK', onPress: cancelImport },
              { label: 'Get the template', emphasis: 'outlined', onPress: shareTemplate },
            ]}
          />
        )}
      </BottomSheet>
    );
  }

  const changeCount = pickedFile.plan.filter(({ record }) => record).length;
  const footer = (
    <>
      <ErrorText message={error} />
      {progress !== null && <ProgressLine label="Importing" fraction={progress} />}
      <ActionButton
        label={changeCount === 0 ? 'Done' : `Import ${formatCount(changeCount, 'food')}`}
        testID="confirm-import"
        isBusy={progress !== null}
        onPress={confirmImport}
      />
    </>
  );
  return (
    <BottomSheet title={TITLE} hasOwnList footer={footer} onClose={cancelImport}>
      <ImportPreview file={pickedFile.file} plan={pickedFile.plan} />
    </BottomSheet>
  );
}
