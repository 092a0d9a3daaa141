import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import loadSqlite from '@sqlite.org/sqlite-wasm';

/** Hands real SQLite to the tests, since Jest's sandbox cannot load an ES module itself. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { oo1 } = await loadSqlite();
    this.global.newSqlite = () => new oo1.DB(':memory:');
  }
}
