const { execFileSync } = require('node:child_process');

// A process of its own loads the entry as Cloud Functions does, outside Jest's module registry.
const SCRIPT = `
  const functionNames = Object.keys(require('.'));
  console.log(JSON.stringify({ functionNames, modulePaths: Object.keys(require.cache) }));
`;

let entry;

beforeAll(() => {
  const env = { GCLOUD_PROJECT: 'demo-leafscout', METADATA_SERVER_DETECTION: 'none' };
  entry = JSON.parse(execFileSync(process.execPath, ['-e', SCRIPT], { cwd: __dirname, env }));
});

test('exports the production functions only', () => {
  expect(entry.functionNames.sort()).toEqual([
    'analyseScan',
    'checkAccountExists',
    'deleteAccount',
    'media',
    'purgeExpiredData',
  ]);
});

test('starts without loading sharp or onnxruntime', () => {
  const nativeModulePattern = /node_modules.(sharp|onnxruntime-node)/;
  expect(entry.modulePaths.filter((modulePath) => nativeModulePattern.test(modulePath))).toEqual(
    [],
  );
});

test('loads no source file from outside its directory', () => {
  const sourcePaths = entry.modulePaths.filter(
    (modulePath) => !modulePath.includes('node_modules'),
  );
  expect(sourcePaths.filter((modulePath) => !modulePath.startsWith(__dirname))).toEqual([]);
});
