/** Checks the output of `expo export --source-maps`: each bundle's size, and that it holds only the app. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const MAX_BYTECODE_BYTES = 4_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\/|^\/?src\/.*__tests__/;
const sourceMapSchema = v.pipe(v.string(), v.parseJson(), v.object({ sources: v.array(v.string()) }));

for (const platform of ['android', 'ios']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no .hbc bundle`);
  const bundlePath = path.join(directory, bundleName);

  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`${bundlePath} is ${size} bytes, limit ${MAX_BYTECODE_BYTES}`);

  const { sources } = v.parse(sourceMapSchema, readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/App.tsx')) throw new Error(`${bundlePath}.map does not list /App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) throw new Error(`${bundlePath} holds ${developmentSources.join(', ')}`);

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);
}
