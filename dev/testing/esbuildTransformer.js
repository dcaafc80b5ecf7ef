// A Jest transformer for code that needs none of Babel's plugins. It is far faster on a first run.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      sourcemap: 'both',
    }),
};
