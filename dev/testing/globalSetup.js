const { require: requireTypeScript } = require('tsx/cjs/api');

// Jest's Babel transform cannot load the compiler, which is an ES module; tsx can.
module.exports = () => requireTypeScript('../core/buildCore.ts', __filename).buildCore();
