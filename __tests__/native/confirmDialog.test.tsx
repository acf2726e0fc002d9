import { screen } from '@testing-library/react-native';

import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';

import { FRAME, renderOnPhone } from './renderOnPhone';

jest.useFakeTimers();

it("limits the dialog's height in points, not as a percentage of its wrapper", async () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

  await renderOnPhone(
    <ConfirmDialog title="Delete?" message="No undo." confirmLabel="Delete" {...handlers} />
  );

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: FRAME.height * 0.8 });
});
