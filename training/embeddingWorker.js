const { once } = require('node:events');
const fs = require('node:fs');
const v8 = require('node:v8');

const { embedViews } = require('../functions/src/engine/features');
const { decodeSquare } = require('../functions/src/engine/image');
const { resolveModel } = require('./model');
const { runMain, writeFileAtomically } = require('./scriptSupport');

// A child process of embeddingCache.js. One runs on each core, so each uses one thread.
runMain(async () => {
  const [{ modulePath, jobs }] = await once(process, 'message');
  const { loadBackbone } = await resolveModel(modulePath);
  const backbone = await loadBackbone({ threadCount: 1 });
  for (const { filePath, part, cachePath } of jobs) {
    const square = await decodeSquare(fs.readFileSync(filePath));
    writeFileAtomically(cachePath, v8.serialize(await embedViews(backbone, square, part)));
    process.send('embedded');
  }
});
