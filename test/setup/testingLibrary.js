const { configure } = require('@testing-library/react-native');
const { format } = require('node:util');
const { View } = require('react-native');

// The first render is slow while the transform cache is cold.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  jest.useFakeTimers();
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      throw new Error(`unexpected console.${level}: ${format(...parts)}`);
    });
  }
});

// The preset's mock never calls back.
View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 0, 760, 96));
