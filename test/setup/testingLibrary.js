const { configure } = require('@testing-library/react-native');

// The first render is slow while the transform cache is cold.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  jest.useFakeTimers();
});
