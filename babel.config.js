module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [{test: './src', plugins: ['babel-plugin-react-compiler']}],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
