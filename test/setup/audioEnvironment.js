const { TestEnvironment } = require('jest-environment-node');

/** node-web-audio-api rejects a Float32Array from another realm, so tests use the host's constructor. */
module.exports = class AudioEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Float32Array = Float32Array;
  }
};
