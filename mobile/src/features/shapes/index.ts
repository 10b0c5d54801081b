export { LastSearch, NoSearch } from './LastSearch';
export { ShapeResults } from './ShapeResults';
export { ShapeSearchForm } from './ShapeSearchForm';
