// The real features, without the screens and hooks that their index files also export.
jest.mock('@/features/catalog', () => ({
  ...jest.requireActual('@/features/catalog/lib/catalog'),
  ...jest.requireActual('@/features/catalog/lib/catalogBook'),
}));
jest.mock('@/features/downloads', () => jest.requireActual('@/features/downloads/lib'));

export { catalogOf } from '@/features/catalog/lib/catalog';
export * from '@/features/downloads/lib';
export * from '@/features/storage/lib';
