/* global jest */
require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");
// Without this, expo-router/testing-library silently replaces Reanimated with an empty object.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// FlashList renders no rows until it has measurements.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: createMeasure(844),
    measureFirstChildLayout: createMeasure(844),
    measureItemLayout: createMeasure(60),
  };
});
// expo-router/testing-library installs Reanimated's mock, which lacks useReducedMotion, useFrameCallback
// and a working makeMutable. Reanimated itself supports jest, so use it instead.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
// Jest resolves the CommonJS build, whose callbacks are not converted to worklets; Metro uses src/.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
// The test renderer creates no native views, so a sheet's scroll view has no handle to register.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
// The dropdown picker reads the deprecated SafeAreaView for its modal mode, which the app never uses.
Object.defineProperty(require("react-native"), "SafeAreaView", {
  get: () => require("react-native-safe-area-context").SafeAreaView,
});
