const { configure } = require('@testing-library/react-native');
const { View } = require('react-native');

// The first render is slow while the transform cache is cold.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  jest.useFakeTimers();
});

// The preset's mock never calls back.
View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 0, 760, 96));
