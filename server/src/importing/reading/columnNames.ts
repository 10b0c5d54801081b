// A new source is a few more words here. Within a role, an earlier name wins over a later one.
const NAMES = {
  date: `datetime date tradedate tradingdate dateutc datetimeutc fecha data datum dateheure opentime timeopen
    starttime timestamp timestamps gmttime localtime utctime time start snappedat unix unixtimestamp unixtime
    epoch windowstart dtyyyymmdd observationdate traddt date1 begin 日期 交易日期 日付 날짜 일자 дата tarih 时间 時間 day ts dt t`,
  clock: 'time hora czas zeit uhrzeit heure ora время 时间 時間',
  ticker: `ticker symbol tickersymbol tckrsymb secid sccode tscode pair instrument code stock coin asset 股票代码 证券代码
    代码 тикер`,
  series: 'series sctysrs boardid',
  /** Holds tickers in some sources, and company names or numbers in others. */
  name: 'name',
  open: `open openprice priceopen openingprice opening apertura abertura otwarcie eroffnung eroffn
    eroffnungskurs erster ouverture ouv opnpric 开盘 开盘价 開盤 開盤價 開市 始値 시가 откр открытие açılış
    o adjopen adjustedopen`,
  high: `high highprice pricehigh highest maximo maxima massimo najwyzszy hoch tageshoch plushaut haut hoog max
    hghpric 最高 最高价 最高價 高 高値 고가 макс максимум yüksek h adjhigh adjustedhigh`,
  low: `low lowprice pricelow lowest minimo minima najnizszy tief tagestief plusbas bas laag min lwpric
    最低 最低价 最低價 低 安値 저가 мин минимум düşük l adjlow
    adjustedlow`,
  close: `close closelast closeprice priceclose closingprice closing cierre fechamento chiusura zamkniecie
    schluss schlusskurs cloture fermeture slot clspric 收盘 收盘价 收盤 收盤價 收市 終値 종가 закр закрытие
    kapanış last lastprice ultimo zuletzt dernier ostatnio şimdi price priceusd цена c`,
  adjusted:
    'adjclose adjustedclose closeadj closeadjusted adjcloseprice adjustedcloseprice adjusted cierreajustado',
  volume: `volume tickvol tickvolume vol volumen wolumen volumefrom basevolume totalvolume sharestraded
    totaltradedquantity totaltradequantity tottrdqty ttltrdqnty ttltradgvol noofshrs noofshares totalvolumes
    成交量 交易量 出来高 거래량 объём hacim v adjvolume`,
} as const;

type Role = keyof typeof NAMES;

const WORDS = Object.fromEntries(
  Object.entries(NAMES).map(([role, words]) => [role, words.split(/\s+/).map(lettersOf)]),
);
const KNOWN = new Set(Object.values(WORDS).flat());

/** `<CLOSE>`, `4. close`, `Close (USD)` and `Close*` all read `close`. */
export function plainName(cell: string): string {
  const letters = lettersOf(cell.replace(/^\d+[a-z]?\.\s|(?<=[\p{L}\d])\s*[([（][^()[\]（]*[)\]）]$/giu, ''));
  // A name may be given in two scripts, as in "收盘价 Close".
  const latin = letters.replace(/[^a-z\d]/g, '');
  const name = latin.length > 2 && KNOWN.has(latin) ? latin : letters;
  return /^volume(?!ma$)[a-z]{2,5}$/.test(name) && !KNOWN.has(name) ? 'basevolume' : name;
}

/** In lower case, and without accents. */
function lettersOf(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** The series of India's NSE, and the boards of the Moscow Exchange, on which shares and funds mainly trade. */
export function isShareSeries(cell: string): boolean {
  return /^\s*(EQ|BE|BZ|SM|ST|SZ|RR|IV|TQBR|EQBR|TQTF)\s*$/i.test(cell);
}

export function isKnownName(name: string): boolean {
  return KNOWN.has(name);
}

/** The column that best plays a role, or -1. */
export function findColumn(names: readonly string[], role: Role): number {
  const word = WORDS[role].find((candidate) => names.includes(candidate));
  return word === undefined ? -1 : names.indexOf(word);
}
