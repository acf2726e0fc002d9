import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const Stack = createNativeStackNavigator();

function UnsavedEditor() {
  const leaveRequest = useLeaveGuard(true);
  return (
    <>
      <Text>Editor</Text>
      {leaveRequest && <Text onPress={leaveRequest.onConfirm}>Discard</Text>}
    </>
  );
}

/** Sends Android's back event, or the event with which iOS reports a prevented back swipe. */
async function sendBackEvent(): Promise<void> {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      const event = { nativeEvent: { dismissCount: 1 } };
      fireEvent(screen.getByText('Editor'), 'nativeDismissCancelled', event);
    }
  });
}

beforeEach(() =>
  renderAsync(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <Text>List</Text>}</Stack.Screen>
        <Stack.Screen name="Editor" component={UnsavedEditor} />
      </Stack.Navigator>
    </NavigationContainer>
  )
);

it('asks before the system back action leaves unsaved changes', async () => {
  await sendBackEvent();

  expect(screen.getByText('Discard')).toBeOnTheScreen();
});

it('completes the back action once the changes are discarded', async () => {
  await sendBackEvent();

  fireEvent.press(screen.getByText('Discard'));

  expect(await screen.findByText('List')).toBeOnTheScreen();
  expect(screen.queryByText('Editor')).toBeNull();
});
