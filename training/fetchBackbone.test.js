const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');

const { fetchBackbone } = require('./fetchBackbone');

// The FIPS 180-2 example digest.
const CONTENT = 'abc';
const CONTENT_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const server = http.createServer((request, response) => {
  response.statusCode = request.url === '/model' ? 200 : 404;
  response.end(CONTENT);
});
const getUrl = (pathname) => `http://127.0.0.1:${server.address().port}${pathname}`;

let directory;
let options;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close());

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'backbone-'));
  options = {
    outputPath: path.join(directory, 'models', 'backbone.onnx'),
    sourcePath: path.join(directory, 'source.onnx'),
    url: getUrl('/absent'),
    expectedSha256: CONTENT_SHA256,
  };
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('copies a local source without downloading', async () => {
  fs.writeFileSync(options.sourcePath, CONTENT);

  await fetchBackbone(options);

  expect(fs.readFileSync(options.outputPath, 'utf8')).toBe(CONTENT);
});

test('downloads when there is no local source', async () => {
  await fetchBackbone({ ...options, url: getUrl('/model') });

  expect(fs.readFileSync(options.outputPath, 'utf8')).toBe(CONTENT);
});

test('replaces a damaged copy', async () => {
  fs.mkdirSync(path.dirname(options.outputPath));
  fs.writeFileSync(options.outputPath, 'damaged');

  await fetchBackbone({ ...options, url: getUrl('/model') });

  expect(fs.readFileSync(options.outputPath, 'utf8')).toBe(CONTENT);
});

test('writes nothing when the SHA-256 differs', async () => {
  fs.writeFileSync(options.sourcePath, 'other content');

  await expect(fetchBackbone(options)).rejects.toThrow(`expected ${CONTENT_SHA256}`);
  expect(fs.existsSync(options.outputPath)).toBe(false);
});

test('names the status and the setting when the download fails', async () => {
  await expect(fetchBackbone(options)).rejects.toThrow(/404.*BACKBONE_URL/);
});
