import { start } from './start';
import { createServices } from './platform';

start(createServices({ catalogUrl: process.env.EXPO_PUBLIC_CATALOG_URL }));
