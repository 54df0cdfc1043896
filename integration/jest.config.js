const { projects } = require('../jest.config');

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testTimeout: 90_000,
  transformIgnorePatterns: projects[0].transformIgnorePatterns,
};
