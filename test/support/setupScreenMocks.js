import "@testing-library/react-native/dont-cleanup-after-each";
import "react-native-gesture-handler/jestSetup";

// Only what needs a native view or the bundler is mocked; services are injected.

jest.mock("react-native-worklets", () =>
    require("react-native-worklets/lib/module/mock")
);

// Lists measure themselves before they render an item. FlashList's jestSetup is broken.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 })
}));

// The real functions read the URL scheme from the native app's manifest.
jest.mock("expo-linking", () => ({
    ...jest.requireActual("expo-linking"),
    createURL: (path) => `wallturn://${path}`,
    addEventListener: () => ({ remove: () => {} })
}));
