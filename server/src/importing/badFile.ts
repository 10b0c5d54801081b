/** A fault in one input file. The import names it and goes on with the others. */
export class BadFile extends Error {
  constructor(cause: string, line?: number) {
    super(line === undefined ? cause : `line ${line}: ${cause}`);
  }
}

export function notUnicode(line: number): BadFile {
  return new BadFile('it is not UTF-8 text; save it as CSV in UTF-8.', line);
}

/** A file's own text, short enough for a message. */
export function quoted(text: string, length = 40): string {
  const trimmed = text.trim();
  return `“${trimmed.length > length ? `${trimmed.slice(0, length)}…` : trimmed}”`;
}

/** What a service said in place of prices, on one line. */
export function quotedMessage(text: string): string {
  return quoted(text.replace(/\s+/g, ' '), 200);
}
