import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** An address for each route file under app/, with these parameters filled in. */
export const routePaths = (params: Record<string, string>): string[] =>
  readdirSync(join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$|\+/g, '')}`)
    .map((path) => path.replace(/\[(\w+)\]/g, (_, name) => params[name]));
