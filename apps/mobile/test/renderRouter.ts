export { renderRouter } from 'expo-router/testing-library';

// The import above replaces Reanimated with a mock that lacks useReducedMotion.
jest.dontMock('react-native-reanimated');
