import { renderAsync, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { DiscardedRender } from '@/lib/scheduling/DiscardedRender';

const onRender = jest.fn();
const onEffect = jest.fn();
const onFinish = jest.fn();

function Probe() {
  onRender();
  useEffect(() => onEffect(), []);
  return <Text>Content</Text>;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderAsync(
    <DiscardedRender onFinish={onFinish}>
      <Probe />
    </DiscardedRender>
  );
});

it('renders its children before it finishes', () => {
  expect(onRender.mock.invocationCallOrder[0]).toBeLessThan(onFinish.mock.invocationCallOrder[0]);
});

it('mounts no view', () => {
  expect(screen.toJSON()).toBeNull();
});

it('runs no effect', () => {
  expect(onEffect).not.toHaveBeenCalled();
});
