const babelJest = require('babel-jest');

const compiled = new Map();

/**
 * Compiles a file once for both platforms, since Babel takes most of a first run.
 * Outside a release, Expo's preset writes the platform into the code only in place of `EXPO_OS`.
 */
exports.createTransformer = options => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, path, config) {
      if (source.includes('EXPO_OS')) return babel.process(source, path, config);
      const key = path + source;
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, config));
      return compiled.get(key);
    },
  };
};
