export { MarketView } from './MarketView';
