// An operator's URL and headers, which may hold keys: what to send, and what may be shown.
import { validateHeaderName, validateHeaderValue } from 'node:http';
import { unescape } from 'node:querystring';
import { fillTemplate, fromEnvironment, placeholdersIn, type TemplateValues } from './template';

const KEY_PARAMETER = /key|token|secret|auth|pass|sig/i;
const PLAIN_HEADER = /^(accept.*|user-agent|content-type)$/;
/** Any part of an address that is this long may be a key, whatever it is called. */
const LONG_WORD = /[\w-]{16,}/g;
/** A shorter text is found in too many places to be taken for a key, or for the start of one. */
const SHORTEST_KEY = 5;

export interface Address {
  location: string;
  /** Each as "Name: value". */
  headers: string[];
}

export interface PriceRequest {
  url: URL;
  headers: Record<string, string>;
  /** What must not reach another host. */
  keys: string[];
  /** What the address says of the prices, as a file's name and folders would. */
  fileName: string;
  folders: string[];
}

/** No message of this function holds any part of the address or the headers. */
export function requestFor(
  { location, headers: lines }: Address,
  values: TemplateValues,
  env = fromEnvironment,
): PriceRequest {
  const url = URL.parse(fillTemplate(location, values, { env }));
  if (!url) throw new Error('The address is not a valid URL.');
  const headers = lines.map((line) => parseHeader(fillTemplate(line, {}, { env, escape: String })));
  const keys = [
    ...placeholdersIn([location, ...lines].join(), 'env').map((name) => env(name)),
    ...[url.username, url.password].map((part) => unescape(part)),
    ...[...url.searchParams].filter(([name]) => KEY_PARAMETER.test(name)).map(([, value]) => value),
    ...headers.filter(([name]) => !PLAIN_HEADER.test(name)).map(([, value]) => value.replace(/^\w+ /, '')),
  ].filter((key) => key.length >= SHORTEST_KEY);

  const [last, ...folders] = url.pathname
    .split('/')
    .map((part) => unescape(part))
    .reverse();
  // "/query" or "/v2/bars" names no instrument, and a key must not become a ticker.
  const named =
    /\.[a-z]\w*$|^[A-Z][A-Z\d-]{0,9}$/.test(last) &&
    !/\.(php|aspx?|jsp|cgi)$/.test(last) &&
    !keys.some((key) => last.includes(key));
  const fileName = named ? last.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_').slice(-100) : 'download';
  return { url, headers: Object.fromEntries(headers), keys, fileName, folders };
}

function parseHeader(line: string): [string, string] {
  const [, name = '', value = ''] = /^([^:]*):\s*(.*?)\s*$/s.exec(line) ?? [];
  try {
    validateHeaderName(name);
    validateHeaderValue(name, value);
  } catch {
    throw new Error('--header must read like "X-Api-Key: {env:MY_KEY}", on one line.');
  }
  return [name.toLowerCase(), value];
}

/** A source's own messages often quote the key, and ours may cut that quotation short. */
export function withoutKeys(text: string, { url, keys }: PriceRequest): string {
  const aroundFileName = url.pathname.replace(/[^/]*\.\w+$/, '') + url.search;
  const forms = [
    ...keys,
    ...keys.map(encodeURIComponent),
    ...(aroundFileName.match(LONG_WORD) ?? []),
  ].flatMap((key) => [
    key,
    ...Array.from({ length: key.length - SHORTEST_KEY }, (_, i) => `${key.slice(0, SHORTEST_KEY + i)}…`),
  ]);
  return forms.reduce(
    (masked, form) => masked.replace(new RegExp(form.replace(/\W/g, '\\$&'), 'gi'), '***'),
    text,
  );
}

/** A key may stand anywhere after the host, so nothing after it is shown. */
export function originOf(location: string): string {
  return location.replace(/^(\w+:\/\/)([^/?#]*@)?([^/?#]*).*$/s, '$1$3/…');
}
