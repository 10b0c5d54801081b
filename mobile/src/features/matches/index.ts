export { frameOf, readSearch, searchParamParsers, searchParamWriters, type Sort } from './searchParams';
export { MatchesView } from './MatchesView';
export { inOrder, MatchList } from './MatchList';
export { NoEchoes } from './NoEchoes';
export { OutcomeSummary } from './OutcomeSummary';
export { fitOnto, horizonOf, windowCloses } from './paths';
export { SearchGate } from './SearchGate';
export { TickerAndName } from './TickerAndName';
export { FiltersButton } from './FilterChips';
export { filterNames } from './filters';
export { bandTraces, RangeSparkline } from './RangeSparkline';
export {
  rememberSearch,
  resetSearchSettings,
  useHasCustomSettings,
  useRememberedSearch,
  useSearchSettings,
} from './searchSettings';
export { frequencyText, RiseVerdict, verdictText } from './RiseVerdict';
export { searchLink } from '@/hooks/queries/matches';
