// Builds the iOS and Android release bundles, compiles them with hermesc and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { LOGINS } from '../mobile/dev/automation/logins.js';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../mobile');
const HERMESC_PATH = path.join(
  MOBILE_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)\/|node_modules\/(react-native-web|react-dom)\//;

const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: MOBILE_DIRECTORY, stdio: 'inherit' });

const findDevelopmentContent = (bundlePath, sourceMapPath) => {
  const bundle = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source => path.relative(MOBILE_DIRECTORY, source));
  const credentials = Object.values(LOGINS).flatMap(({ email, password }) => [email, password]);
  return [
    ...modulePaths.filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...credentials.filter(credential => bundle.includes(credential)),
  ];
};

const buildBundle = platform => {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Xcode and Gradle builds: bytecode compilation makes minification redundant.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const developmentContent = findDevelopmentContent(bundlePath, sourceMapPath);
  if (developmentContent.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentContent.join(', ')}`);
  }
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
};

if (!process.env.TOPSET_SERVER_URL) {
  console.error(
    "Set TOPSET_SERVER_URL to the server's address, such as https://topset.example.com.",
  );
  process.exit(1);
}
['ios', 'android'].forEach(buildBundle);
