export { ArchiveGroup } from './ArchiveGroup';
export { MarketView } from './MarketView';
export { StarButton } from './watchlist';
