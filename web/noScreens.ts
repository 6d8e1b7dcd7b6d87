// Stands in for react-native-screens, which does nothing in a browser. The tab navigator `require`s it,
// which would make the build wrap every module of react-native-web and run them all at launch.
export {};
