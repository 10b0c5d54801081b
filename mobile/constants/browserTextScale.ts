/** Phones scale text themselves. */
export const BROWSER_TEXT_SCALE: number = 1;
