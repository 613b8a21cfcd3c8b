import { start } from '@/start';
import { createDevServices } from './services';

start(createDevServices());
