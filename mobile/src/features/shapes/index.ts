export { LastSearch, NoSearch } from './LastSearch';
export { ShapeResultsScreen } from './ShapeResultsScreen';
export { ShapesTab } from './ShapesTab';
