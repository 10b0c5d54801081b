/** react-native-web sets type in pixels, which would ignore the reader's font size setting. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
