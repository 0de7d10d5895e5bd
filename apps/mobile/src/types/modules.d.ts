// The package root would also bundle its SVG circles and pies.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

declare module '*.ttf' {
  /** An address on the web, an asset's number on phones. */
  const source: string | number;
  export default source;
}
