/** Checks the exported phone bundles: nothing from dev/ or test/ inside, and within the size budget. */
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAXIMUM_BUNDLE_BYTES = 7_500_000;
const STAND_IN_PATTERN = /^\/?(dev|test|e2e)\/|^\/?src\/.*__tests__/;

function checkBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`${directory} has no source map`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${directory}/${sourceMapName}`, 'utf8'),
  );
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `the ${platform} source map does not list src/App.tsx relative to the repository`,
    );
  }
  const standIns = sources.filter((source) => STAND_IN_PATTERN.test(source));
  if (standIns.length > 0)
    throw new Error(`the ${platform} bundle contains ${standIns.join(', ')}`);

  const byteCount = statSync(`${directory}/${sourceMapName.replace(/\.map$/, '')}`).size;
  if (byteCount > MAXIMUM_BUNDLE_BYTES) {
    throw new Error(
      `the ${platform} bundle has ${byteCount} bytes; the maximum is ${MAXIMUM_BUNDLE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${byteCount} bytes from ${sources.length} modules, none of them a stand-in`,
  );
}

['ios', 'android'].forEach(checkBundle);
