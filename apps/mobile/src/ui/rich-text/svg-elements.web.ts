// A lesson has hundreds of formulas, and they need nothing of what react-native-svg adds to the browser's elements.
export const Svg = 'svg';
export const Path = 'path';
