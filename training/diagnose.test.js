const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { buildPlainPhoto, buildSpottedPhoto } = require('../tests/support/images');

const FAKE_MODEL_PATH = require.resolve('../dev/functions/fakeBackbone');

let directory;

beforeAll(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'diagnose-'));
  fs.mkdirSync(path.join(directory, 'set'));
  fs.writeFileSync(path.join(directory, 'set', 'spots.jpg'), await buildSpottedPhoto());
  fs.writeFileSync(path.join(directory, 'set', 'dark.jpg'), await buildPlainPhoto('black'));
  fs.writeFileSync(path.join(directory, 'set', 'corrupt.jpg'), 'corrupt');
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

function runCommand(...commandArguments) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('./diagnose'), '--model', FAKE_MODEL_PATH, ...commandArguments],
    { cwd: directory, encoding: 'utf8' },
  );
  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, stderr, results };
}

function runManifest(text) {
  fs.writeFileSync(path.join(directory, 'set', 'manifest.tsv'), text);
  return runCommand('--manifest', 'set/manifest.tsv');
}

const listCrops = ({ results }) => results.map((result) => result.engineVersion.split('/')[0]);

test('prints one JSON line for several photos', () => {
  const run = runCommand('--crop', 'maize', '--part', 'leaf', 'set/spots.jpg', 'set/dark.jpg');

  expect(run).toMatchObject({
    status: 0,
    results: [{ probabilities: { rust: expect.any(Number) } }],
  });
});

test('exits with 1 when the photo of a single scan is unreadable', () => {
  const run = runCommand('--crop', 'maize', '--part', 'leaf', 'set/corrupt.jpg');

  expect(run).toMatchObject({ status: 1, results: [{ error: expect.stringContaining('decode') }] });
});

test('prints the usage when arguments are missing', () => {
  expect(runCommand('--crop', 'maize')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage'),
  });
});

test('prints an error on the line of each bad manifest row and continues', () => {
  const { results } = runManifest(
    'file\tcrop\tpart\nabsent.jpg\tmaize\tleaf\ncorrupt.jpg\tmaize\tleaf\nspots.jpg\trice\tleaf\ndark.jpg\tmaize\tleaf\n',
  );

  expect(results).toMatchObject([
    { error: expect.stringContaining('absent.jpg') },
    { error: expect.stringContaining('decode') },
    { error: expect.stringContaining('rice') },
    { unclearReason: 'low_image_quality' },
  ]);
});

test.each([
  [
    'a BOM and CRLF',
    '\uFEFFfile\tcrop\tpart\r\nspots.jpg\tmaize\tleaf\r\ndark.jpg\tcocoa\tpod\r\n',
  ],
  ['mixed line endings', 'file\tcrop\tpart\r\nspots.jpg\tmaize\tleaf\ndark.jpg\tcocoa\tpod\r\n'],
  ['blank rows', '\nfile\tcrop\tpart\n\nspots.jpg\tmaize\tleaf\n\t\t\ndark.jpg\tcocoa\tpod'],
  ['capitals and spaces', 'File\tCrop \tPart\nspots.jpg\t Maize\tLEAF\ndark.jpg \tCocoa\tPod\n'],
  ['other columns', 'part\tid\tcrop\tfile\nleaf\t1\tmaize\tspots.jpg\npod\t2\tcocoa\tdark.jpg\n'],
])('reads a manifest with %s, in order', (_name, text) => {
  expect(listCrops(runManifest(text))).toEqual(['maize', 'cocoa']);
});

test('names the columns that a manifest lacks', () => {
  expect(runManifest('file\tcrop\nspots.jpg\tmaize\n')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('lacks the columns part'),
  });
});

test('refuses a manifest whose unbalanced quote would hide rows', () => {
  const run = runManifest('file\tcrop\tpart\n"spots.jpg\tmaize\tleaf\ndark.jpg\tmaize\tleaf\n');

  expect(run).toMatchObject({ status: 1, results: [] });
});
