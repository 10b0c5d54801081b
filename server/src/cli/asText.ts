/** Makes a file's text harmless: it cannot steer a terminal, nor begin a formula when pasted into a spreadsheet. */
export function asText(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ').replace(/(^|[,;“])([ "]*)([=+@-])/g, "$1$2'$3");
}
