// React Compiler's function outlining moves callbacks out of worklets into plain functions, which
// throw when the UI thread calls them.
const reactCompilerOptions = { environment: { enableFunctionOutlining: false } };

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]],
};
