// The package root would also bundle its SVG circles and pies.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
