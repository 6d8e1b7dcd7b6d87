// The bar alone needs no SVG code. The library documents this path, but gives it no types.
declare module 'react-native-progress/Bar' {
  export {Bar as default} from 'react-native-progress';
}
