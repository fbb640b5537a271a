const fs = require('node:fs');
const { parseArgs } = require('node:util');

const { readHeads } = require('../functions/src/engine/headFiles');
const { assessSquareQuality, decodeSquare } = require('../functions/src/engine/image');
const { getSubjectKey } = require('../functions/src/engine/subject');
const { readDataset } = require('./dataset');
const { addFeatures } = require('./embeddingCache');
const { resolveModel } = require('./model');
const { formatReport } = require('./report');
const { runMain } = require('./scriptSupport');
const { simulateScans } = require('./simulateScans');

async function addQualityIssues(rows) {
  console.error(`Assessing the quality of ${rows.length} photos`);
  const assessedRows = [];
  for (const row of rows) {
    const square = await decodeSquare(fs.readFileSync(row.filePath));
    assessedRows.push({ ...row, qualityIssue: await assessSquareQuality(square) });
  }
  return assessedRows;
}

async function evaluateModel(modulePath, rows) {
  const { loadBackbone, headsDirectory } = await resolveModel(modulePath);
  const { name: backboneName } = await loadBackbone();
  const trained = readHeads(headsDirectory, backboneName);
  const heads = Object.values(trained.engines)
    .flatMap((engine) => Object.values(engine.heads))
    .map(({ crop, part, classes }) => ({ subject: getSubjectKey(crop, part), classes }));
  const embeddedRows = await addFeatures(rows, { modulePath, backboneName });
  return { backboneName, heads, ...simulateScans(trained, embeddedRows) };
}

runMain(async () => {
  const options = { model: { type: 'string' }, baseline: { type: 'string' } };
  const { model, baseline } = parseArgs({ options }).values;
  const rows = await addQualityIssues(
    readDataset(['test', 'externalReport']).filter((row) => !row.isModelLabelled),
  );
  const runs = [await evaluateModel(model, rows)];
  if (baseline) runs.push(await evaluateModel(baseline, rows));
  console.log(formatReport({ heads: runs[0].heads, runs }));
});
