// Builds the Android and iOS release bundles into build/ and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAXIMUM_BYTECODE_BYTES = 6_000_000;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, ...segments) {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const commandArguments = [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds, hermesc gets unminified input.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ];
  const cliPath = resolvePackageFile('react-native', 'cli.js');
  execFileSync(process.execPath, [cliPath, ...commandArguments], { stdio: 'inherit' });
  return bundlePath;
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = resolvePackageFile(
    'hermes-compiler',
    'hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  // -output-source-map moves debug information out of the bytecode, as in a Gradle release build.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(hermesc, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return bytecodePath;
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('build', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const bundlePath = buildBundle(platform, outputDirectory);
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  console.log(`${platform}: ${bundleSize} JavaScript, ${formatMegabytes(bytecodeBytes)} bytecode`);

  if (bytecodeBytes >= MAXIMUM_BYTECODE_BYTES) {
    console.error(`${platform} bytecode must be under ${formatMegabytes(MAXIMUM_BYTECODE_BYTES)}`);
    process.exitCode = 1;
  }
}
