jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
  createURL: () => 'pith:///',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 400, height: 900 };
  // At this row height the viewport holds every sample food.
  const rowLayout = { x: 0, y: 0, width: 400, height: 30 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => rowLayout,
  };
});

// Testing Library recognises a switch only by the name and `value` prop of its iOS view.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: (props: { on: boolean }) =>
    jest.requireActual('react').createElement('RCTSwitch', { ...props, value: props.on }),
  Commands: { setNativeValue: jest.fn() },
}));

// The test renderer's views have no native tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The preset's mock of View lacks the commands with which a press drives Android's ripple.
jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate: () => {},
  setPressed: () => {},
};

// The preset's mock of TextInput lacks this method.
jest.requireMock(
  'react-native/Libraries/Components/TextInput/TextInput'
).default.prototype.setSelection = jest.fn();
