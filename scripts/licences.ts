import { readdir, readFile } from 'node:fs/promises';
import { dependencies } from '../package.json';

async function licenceOf(name: string) {
  const read = (file: string) => readFile(`node_modules/${name}/${file}`, 'utf8');
  const { license } = JSON.parse(await read('package.json')) as { license: string };
  const files = (await readdir(`node_modules/${name}`)).filter((file) => /^licen[cs]e/i.test(file));
  const text = (await Promise.all(files.map(read))).join('\n\n');
  // Licence files are wrapped for a terminal, which a narrow screen would wrap again.
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, licence: license, text: paragraphs.join('\n\n').trim() };
}

/** The licences of the app's dependencies, as JSON for its credits screen. */
export async function collectLicences(): Promise<string> {
  return JSON.stringify(await Promise.all(Object.keys(dependencies).map(licenceOf)));
}
