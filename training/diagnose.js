const fs = require('node:fs/promises');
const { parseArgs } = require('node:util');

const { createEngines } = require('../functions/src/engine');
const { readManifest } = require('./manifest');
const { resolveModel } = require('./model');
const { runMain } = require('./scriptSupport');

const USAGE = `Usage: npm run -s diagnose -- --crop CROP --part PART PHOTO [PHOTO [PHOTO]]
       npm run -s diagnose -- --manifest FILE`;

const OPTIONS = {
  crop: { type: 'string' },
  part: { type: 'string' },
  manifest: { type: 'string' },
  model: { type: 'string' },
};

function listScans({ values: { crop, part, manifest }, positionals }) {
  if (manifest && !crop && !part && positionals.length === 0) {
    return readManifest(manifest).map((row) => ({ ...row, filePaths: [row.filePath] }));
  }
  if (!manifest && crop && part && positionals.length > 0) {
    return [{ crop, part, filePaths: positionals }];
  }
  throw new Error(USAGE);
}

async function diagnoseFiles(engines, { crop = '', part = '', filePaths }) {
  try {
    const photos = await Promise.all(filePaths.map((filePath) => fs.readFile(filePath)));
    return await engines.diagnose({ crop: crop.toLowerCase(), part: part.toLowerCase(), photos });
  } catch (error) {
    return { error: error.message };
  }
}

runMain(async () => {
  const commandLine = parseArgs({ options: OPTIONS, allowPositionals: true });
  const { manifest, model } = commandLine.values;
  const scans = listScans(commandLine);
  const engines = createEngines(await resolveModel(model));
  for (const [index, scan] of scans.entries()) {
    const result = await diagnoseFiles(engines, scan);
    console.log(JSON.stringify(result));
    if (manifest) console.error(`Diagnosed ${index + 1} of ${scans.length}`);
    else if (result.error) process.exitCode = 1;
  }
});
