// Fails if a phone bundle contains a module from dev/ or e2e/. Usage: checkExport.ts DIRECTORY
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\//;
const APP_SOURCE_PATTERN = /^\/?app\/App\.tsx$/;

for (const platform of ['android', 'ios']) {
  const directory = join(process.argv[2] ?? 'dist', '_expo/static/js', platform);
  const paths = readdirSync(directory).map((name) => join(directory, name));
  const sources = paths
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources);

  // Guards against a change in the path format, which would make the next check pass vacuously.
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list app/App.tsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const bundlePaths = paths.filter((path) => !path.endsWith('.map'));
  const byteCount = bundlePaths.reduce((sum, path) => sum + statSync(path).size, 0);
  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes, none from dev/`);
}
