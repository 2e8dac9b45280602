// Writes the licence of every production dependency, direct or not, to the file that the app's licence screen shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const OUTPUT_PATH = 'assets/open-source-licences.json';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const lockFileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().default(''),
      dev: z.boolean().optional(),
      devOptional: z.boolean().optional(),
      optional: z.boolean().optional(),
    })
  ),
});

/** Joins the lines of each paragraph, so that the text wraps at any width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicenceText(packageDirectory: string): string {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => join(packageDirectory, entry.name))
    .sort()
    .map((path) => unwrapParagraphs(readFileSync(path, 'utf8')))
    .join('\n\n');
}

const lockFile = lockFileSchema.parse(
  JSON.parse(readFileSync('package-lock.json', 'utf8'))
);

// Optional packages are build tools for one operating system and would make the output differ between machines.
const installations = Object.entries(lockFile.packages)
  .filter(([directory]) => directory !== '')
  .filter(([, entry]) => !entry.dev && !entry.devOptional && !entry.optional)
  .map(([directory, { license }]) => ({
    name: directory.replace(/^.*node_modules\//, ''),
    licence: license,
    text: readLicenceText(directory),
  }));
const packages = [
  ...new Map(installations.map((entry) => [entry.name, entry])).values(),
].sort((a, b) => (a.name < b.name ? -1 : 1));
const texts = [...new Set(packages.map(({ text }) => text))];

const output = {
  packages: packages.map(({ name, licence, text }) => ({
    name,
    licence,
    textIndex: texts.indexOf(text),
  })),
  texts,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output)}\n`);
