export { frameOf, readSearch, searchParamParsers, type Sort } from './searchParams';
export { MatchesView } from './MatchesView';
export { inOrder, MatchList, type Ranked } from './MatchList';
export { NoEchoes } from './NoEchoes';
export { OutcomeSummary, RiseCount, riseCountText } from './OutcomeSummary';
export { fanOf, fitOnto, forwardMoves, horizonOf, pricesFrom, windowCloses, type Fan } from './paths';
export { SearchGate } from './SearchGate';
export { TickerAndName } from './TickerAndName';
