module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro carries out `import()` itself. Jest needs it as a `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
