import {execSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const projectRoot = path.resolve(__dirname, '..');
/** Everything else, `dev/` and `test/` above all, must stay out of a release. */
const RELEASE_SOURCES = ['index.js', 'app.json', 'src', 'node_modules'];

function buildReleaseBundle(platform: string): void {
  const outputDirectory = `dist/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, {recursive: true});
  // Gradle and Xcode do not minify a bundle that Hermes compiles.
  execSync(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js` +
      ` --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath} --assets-dest ${outputDirectory}`,
    {stdio: 'inherit'},
  );
  assertOnlyReleaseSources(sourceMapPath);
  console.log(`${bundlePath}: ${statSync(bundlePath).size} bytes`);
}

function assertOnlyReleaseSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const unexpectedSources = sources
    // Metro's generated prelude has a name but no path.
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(projectRoot, source))
    .filter(source => !RELEASE_SOURCES.includes(source.split(path.sep)[0]!));
  if (unexpectedSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development files: ${unexpectedSources.join(', ')}`,
    );
  }
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
