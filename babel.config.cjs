module.exports = {
  presets: ['babel-preset-expo'],
  // Replaces imports from react-native-paper with imports of the single components.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
