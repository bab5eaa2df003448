import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

type Platform = 'android' | 'ios';

const maxBytecodeBytes = 7_500_000;
const unshippedFolders = ['dev', 'server'];

const hermescByHost: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const host = `${process.platform}-${process.arch}`;
const root = path.resolve(__dirname, '..');
const outFolder = mkdtempSync(path.join(tmpdir(), 'turnwell-bundles-'));

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** Quiet unless the program fails; its error output is then in the error. */
const run = (program: string, args: string[]) =>
  execFileSync(program, args, {cwd: root, stdio: 'pipe'});

const bundle = (entryFile: string, platform: Platform) => {
  const name = path.basename(entryFile, '.js');
  const bundleFile = path.join(outFolder, `${name}.${platform}.js`);
  run(process.execPath, [
    path.join(root, 'node_modules/react-native/cli.js'),
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, which leave shrinking to Hermes.
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
  ]);
  return bundleFile;
};

const unshippedFilesIn = (bundleFile: string) => {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundleFile}.map`, 'utf8'),
  );
  return sourceMap.sources
    .map(source => path.relative(root, source))
    .filter(file =>
      unshippedFolders.some(folder => file.startsWith(folder + path.sep)),
    );
};

const compiledSize = (hermesc: string, bundleFile: string) => {
  const bytecodeFile = `${bundleFile}.hbc`;
  run(path.join(root, 'node_modules/hermes-compiler/hermesc', hermesc), [
    '-emit-binary',
    '-O',
    '-w',
    // As in Gradle and Xcode: it moves debug data out of the bytecode.
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  return statSync(bytecodeFile).size;
};

const checkRelease = (platform: Platform) => {
  const bundleFile = bundle('index.js', platform);

  const strays = unshippedFilesIn(bundleFile);
  if (strays.length > 0) {
    throw new Error(`${platform}: the release holds ${strays.join(', ')}`);
  }

  const hermesc = hermescByHost[host];
  if (!hermesc) {
    console.warn(`${platform}: bundled, not compiled: no hermesc for ${host}`);
    return;
  }

  const bytes = compiledSize(hermesc, bundleFile);
  const summary = `${platform}: ${megabytes(bytes)} of bytecode`;
  if (bytes > maxBytecodeBytes) {
    throw new Error(
      `${summary}, over the ${megabytes(maxBytecodeBytes)} limit`,
    );
  }
  console.log(`${summary} (limit ${megabytes(maxBytecodeBytes)})`);
};

// With the tslib that it asks for, echarts bundles and then crashes on load.
// Only Metro's output shows it; "overrides" in package.json is the cure.
const checkEchartsLoads = () => {
  run(process.execPath, [bundle('scripts/echartsOnly.js', 'android')]);
  console.log('echarts: loads from a Metro bundle');
};

try {
  checkEchartsLoads();
  checkRelease('android');
  checkRelease('ios');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outFolder, {recursive: true});
}
