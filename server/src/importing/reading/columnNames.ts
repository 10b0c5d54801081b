// A new source is a few more words here. Within a role, an earlier name wins over a later one.
const NAMES = {
  date: `datetime date tradedate tradingdate dateutc datetimeutc fecha data datum dateheure opentime timeopen
    starttime timestamp timestamps gmttime localtime utctime time start snappedat unix unixtimestamp unixtime
    epoch windowstart dtyyyymmdd day ts dt t`,
  clock: 'time hora czas zeit uhrzeit heure ora',
  ticker: 'ticker symbol tickersymbol pair instrument code stock coin asset',
  /** Holds tickers in some sources, and company names or numbers in others. */
  name: 'name',
  open: `open openprice priceopen openingprice opening apertura abertura otwarcie eroffnung eroffn
    eroffnungskurs erster ouverture ouv o adjopen adjustedopen`,
  high: `high highprice pricehigh highest maximo maxima massimo najwyzszy hoch tageshoch plushaut haut hoog max
    h adjhigh adjustedhigh`,
  low: `low lowprice pricelow lowest minimo minima najnizszy tief tagestief plusbas bas laag min l adjlow
    adjustedlow`,
  close: `close closelast closeprice priceclose closingprice closing cierre fechamento chiusura zamkniecie
    schluss schlusskurs cloture fermeture slot last lastprice ultimo zuletzt dernier ostatnio price priceusd c`,
  adjusted:
    'adjclose adjustedclose closeadj closeadjusted adjcloseprice adjustedcloseprice adjusted cierreajustado',
  volume: `volume tickvol tickvolume vol volumen wolumen volumefrom basevolume totalvolume sharestraded
    totaltradedquantity v adjvolume`,
} as const;

type Role = keyof typeof NAMES;

const WORDS = Object.fromEntries(Object.entries(NAMES).map(([role, words]) => [role, words.split(/\s+/)]));
const KNOWN = new Set(Object.values(WORDS).flat());

/** `<CLOSE>`, `4. close`, `Close (USD)` and `Close*` all read `close`. */
export function plainName(cell: string): string {
  const name = cell
    .normalize('NFD')
    .toLowerCase()
    .replace(/^\d+[a-z]?\.\s|(?<=\w)\s*[([][^()[\]]*[)\]]$/g, '')
    .replace(/[^a-z\d]/g, '');
  return /^volume(?!ma$)[a-z]{2,5}$/.test(name) && !KNOWN.has(name) ? 'basevolume' : name;
}

export function isKnownName(name: string): boolean {
  return KNOWN.has(name);
}

/** The column that best plays a role, or -1. */
export function findColumn(names: readonly string[], role: Role): number {
  const word = WORDS[role].find((candidate) => names.includes(candidate));
  return word === undefined ? -1 : names.indexOf(word);
}
