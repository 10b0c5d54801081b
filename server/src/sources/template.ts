// Fills the placeholders of an address or a header, such as {ticker}, {from:unix} and {env:MY_KEY}.
const PLACEHOLDER = /\{(\w+)(?::([^{}]*))?\}/g;

export interface TemplateValues {
  ticker?: string;
  kind?: string;
  from?: number;
  to?: number;
}

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** What follows the colon in each placeholder of this name, or ''. */
export function placeholdersIn(template: string, name: keyof TemplateValues | 'env'): string[] {
  return [...template.matchAll(PLACEHOLDER)]
    .filter((found) => found[1] === name)
    .map((found) => found[2] ?? '');
}

export function fromEnvironment(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`The environment variable ${name} is not set.`);
  return value;
}

export function fillTemplate(
  template: string,
  values: TemplateValues,
  { env = fromEnvironment, escape = (text: string): string => encodeURIComponent(text) } = {},
): string {
  const valueOf = (whole: string, name: string, form?: string): string => {
    if (name === 'env' && form) return env(form);
    const value = values[name as keyof TemplateValues];
    if (typeof value === 'number') return dateText(value, form);
    if (typeof value === 'string' && !form) return value;
    if (typeof value === 'string' && form === 'lower') return value.toLowerCase();
    throw new Error(
      `${whole} cannot be filled in. A source's address may hold {from}, {to} and {env:NAME}, and with --tickers also {ticker}, {ticker:lower} and {kind}.`,
    );
  };
  return template.replace(PLACEHOLDER, (whole, name: string, form?: string) =>
    escape(valueOf(whole, name, form)),
  );
}

/** In UTC. */
function dateText(time: number, form = 'YYYY-MM-DD'): string {
  if (form === 'ms') return String(time);
  if (form === 'unix') return String(Math.floor(time / 1000));
  const iso = new Date(time).toISOString().replace(/\.\d+/, '');
  if (form === 'iso') return iso;
  if (!/^((YYYY|MM|DD)[-/._]?)+$/i.test(form)) {
    throw new Error(
      `“${form}” is no date form. Use unix, ms, iso, or a pattern such as YYYYMMDD or MM/DD/YYYY.`,
    );
  }
  const [year, month, day] = iso.split(/[-T]/);
  return form.replace(/YYYY/gi, year).replace(/MM/gi, month).replace(/DD/gi, day);
}
