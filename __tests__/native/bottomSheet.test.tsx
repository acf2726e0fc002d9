import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';

import { renderOnPhone } from './renderOnPhone';
import {
  ANIMATION_TIMEOUT_MS,
  CONTAINER_HEIGHT,
  getSheetElevation,
  layOutSheet,
  listHostAncestors,
} from './sheetGeometry';
import { advanceTime, sendCloseRequest } from './systemEvents';

jest.useFakeTimers();

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function SheetButton({ title, children }: { title: string; children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet hasOwnList title={title} onClose={() => setIsOpen(false)}>
          {children}
        </BottomSheet>
      )}
    </>
  );
}

async function openFilters(): Promise<void> {
  await renderOnPhone(
    <SheetButton title="Filters">
      <SheetButton title="Limit" />
    </SheetButton>
  );
  await userEvent.press(screen.getByLabelText('Open Filters'));
}

async function dragSheetDown(): Promise<void> {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1)!.props;
  const drag = { translationY: 500, velocityY: 900 };
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, ...drag },
      { state: State.END, ...drag },
    ])
  );
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

it('disables pointer events on the screen under a sheet', async () => {
  await openFilters();

  const ancestors = listHostAncestors(screen.getByLabelText('Open Filters', INCLUDE_HIDDEN));

  expect(ancestors.map(({ props }) => props.pointerEvents)).toContain('none');
});

describe('closing', () => {
  it('keeps the sheet mounted until its exit animation ends', async () => {
    await openFilters();

    fireEvent.press(screen.getByLabelText('Close'));

    expect(screen.getByText('Filters', INCLUDE_HIDDEN)).toBeOnTheScreen();
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(screen.queryByText('Filters', INCLUDE_HIDDEN)).toBeNull();
  });

  it('lets taps reach the screen at once', async () => {
    await openFilters();

    fireEvent.press(screen.getByTestId('sheet-backdrop', INCLUDE_HIDDEN));

    expect(screen.queryByTestId('sheet-backdrop', INCLUDE_HIDDEN)).toBeNull();
    expect(screen.getByLabelText('Open Filters')).toBeOnTheScreen();
  });

  it('follows a drag down', async () => {
    await openFilters();
    await layOutSheet();

    await dragSheetDown();

    expect(screen.queryByText('Filters')).toBeNull();
  });

  it('slides back after a drag if the owner keeps the sheet open', async () => {
    const onClose = jest.fn();
    await renderOnPhone(
      <BottomSheet hasOwnList title="Note" onClose={onClose}>
        <Text>Unsaved</Text>
      </BottomSheet>
    );
    await layOutSheet();

    await dragSheetDown();
    await advanceTime(ANIMATION_TIMEOUT_MS);

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(getSheetElevation()).toBe(CONTAINER_HEIGHT);
  });
});

describe("the system's close request", () => {
  it('closes only the top sheet', async () => {
    await openFilters();
    await userEvent.press(screen.getByLabelText('Open Limit'));

    await sendCloseRequest('Limit');

    expect(screen.getByRole('heading')).toHaveTextContent('Filters');
  });

  it('cancels a confirmation', async () => {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    await renderOnPhone(
      <ConfirmDialog title="Delete?" message="No undo." confirmLabel="Delete" {...handlers} />
    );

    await sendCloseRequest('Delete?');

    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
    expect(handlers.onConfirm).not.toHaveBeenCalled();
  });
});

describe('a screen reader', () => {
  it('cannot reach the screen under a sheet', async () => {
    await openFilters();

    expect(screen.queryByLabelText('Open Filters')).toBeNull();
  });

  it("moves to the sheet's title", async () => {
    await openFilters();

    await layOutSheet();

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(
      expect.objectContaining({ props: expect.objectContaining({ children: 'Filters' }) }),
      'focus'
    );
  });

  it('returns to the control that opened the sheet', async () => {
    const opener = { id: 'opener' };
    await renderOnPhone(<SheetButton title="Filters" />);
    fireEvent.press(screen.getByLabelText('Open Filters'), { currentTarget: opener });

    fireEvent.press(screen.getByLabelText('Close'));

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(opener, 'focus');
  });
});
