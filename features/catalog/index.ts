export { useCatalogSync } from './hooks/useCatalogSync';
export { catalogOf, type CatalogProblem } from './lib/catalog';
export { CatalogBookSchema, type CatalogBook } from './lib/catalogBook';
