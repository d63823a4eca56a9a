module.exports = {
  // The app relies on it to memoise, so a component that React Compiler would skip fails the build.
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
  env: {
    // Paper's plugin loads only the components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['react-native-paper/babel', '@babel/plugin-transform-dynamic-import'] }
  }
}
