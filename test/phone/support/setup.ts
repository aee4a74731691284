import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `quietcrane://${path}`,
}));

// The test renderer has no layout, so FlashList would measure zero and render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ ...measureWindow(), height: 100 }),
  };
});

let consoleMessages: unknown[][];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(values));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
