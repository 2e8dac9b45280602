// Fails unless the exported iOS and Android bundles start at src/index.tsx and hold nothing from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readBundleSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((file) => file.endsWith('.map'))
    .map((file) => JSON.parse(readFileSync(join(directory, file), 'utf8')))
    .flatMap((sourceMap) => sourceMapSchema.parse(sourceMap).sources);
}

const outputDirectory = process.argv[2];
if (!outputDirectory) {
  throw new Error('usage: check-bundles.ts OUTPUT_DIRECTORY');
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(
    join(outputDirectory, '_expo/static/js', platform)
  );
  if (!sources.includes('/src/index.tsx')) {
    throw new Error(`The ${platform} bundle lacks src/index.tsx.`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
