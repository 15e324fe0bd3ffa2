// Checks what a phone build needs and no SDK is required for: autolinking, the release bundle of
// each platform, its compilation by Hermes, and the absence of development code from it.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];
const APPLICATION_ID = 'org.parkridetransit.lotline';
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'server'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const modulesDirectory = path.join(rootDirectory, 'node_modules');

function runCommand(executable, commandArguments) {
  return execFileSync(executable, commandArguments, {
    cwd: rootDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(commandArguments) {
  const cliPath = path.join(modulesDirectory, 'react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function hasNativeCode(packageName) {
  const packageDirectory = path.join(modulesDirectory, packageName);
  return (
    existsSync(path.join(packageDirectory, 'android')) ||
    readdirSync(packageDirectory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

function checkAutolinking() {
  const { project, dependencies: linkedPackages } = JSON.parse(runReactNative(['config']));
  if (project.android?.applicationId !== APPLICATION_ID || !project.ios?.xcodeProject) {
    throw new Error(`"react-native config" did not find both projects of ${APPLICATION_ID}.`);
  }

  const { dependencies } = readJson(path.join(rootDirectory, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter((name) => !linkedPackages[name]?.platforms[platform]);
    if (unlinked.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinked.join(', ')}.`);
    }
  }
  console.log(`autolinking: ${nativePackages.length} native packages on both platforms`);
}

function listForbiddenSources(sources) {
  return sources
    .map((source) => path.relative(rootDirectory, path.resolve(rootDirectory, source)))
    .filter((source) => FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]));
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Native builds leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = readJson(sourceMapPath);
  const forbiddenSources = listForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain: ${forbiddenSources.join(', ')}.`);
  }

  const hermescPath = path.join(
    modulesDirectory,
    'hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lotline-bundles-'));
try {
  checkAutolinking();
  PLATFORMS.forEach((platform) => checkBundle(platform, outputDirectory));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
