const {
  measureAnsweredShare,
  measureBandPrecision,
  measureBandShare,
  measureFalseHealthyRate,
  measureLowFindingPrecision,
  measureRate,
  measureTopAccuracy,
} = require('./measures');

const selectTest = (scans) => scans.filter((scan) => scan.split === 'test');
const selectExternal = (scans) => scans.filter((scan) => scan.split !== 'test');
const measureUnclearShare = (scans) =>
  measureRate(scans, ({ result }) => result.outcome === 'unclear');
const measureReasonShare = (scans, reasons) =>
  measureRate(scans, ({ result }) => reasons.includes(result.unclearReason));

const ACCURACY_MEASURES = {
  'Top-1, test': (scans) => measureTopAccuracy(selectTest(scans), 1),
  'Top-3, test': (scans) => measureTopAccuracy(selectTest(scans), 3),
  'Top-1, external': (scans) => measureTopAccuracy(selectExternal(scans), 1),
};

const BAND_MEASURES = {
  Answered: measureAnsweredShare,
  'High: share': (scans) => measureBandShare(scans, 'high'),
  'High: right': (scans) => measureBandPrecision(scans, 'high'),
  'Medium: share': (scans) => measureBandShare(scans, 'medium'),
  'Medium: right': (scans) => measureBandPrecision(scans, 'medium'),
  'Diseased called healthy': measureFalseHealthyRate,
};

const DETAIL_MEASURES = {
  'Low, rank 1: right': (scans) => measureLowFindingPrecision(scans, 1),
  'Low, rank 2: right': (scans) => measureLowFindingPrecision(scans, 2),
  'Low, rank 3: right': (scans) => measureLowFindingPrecision(scans, 3),
  'Right crop rejected': (scans) =>
    measureReasonShare(scans, ['crop_mismatch', 'unsupported_subject']),
  'Low image quality, test': (scans) =>
    measureReasonShare(selectTest(scans), ['low_image_quality']),
};

const REJECTED_SETS = {
  'Unclear: non-plant': 'nonPlant',
  'Unclear: other plant': 'otherPlant',
  'Unclear: other plant, as all six crops': 'otherPlantWorstCase',
  'Unclear: wrong crop': 'wrongCrop',
};

function formatRate({ hitCount, count }) {
  return count === 0 ? 'unmeasured' : `${((100 * hitCount) / count).toFixed(1)}% of ${count}`;
}

function formatTable(title, header, rows) {
  const lines = [header, header.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`);
  return [`### ${title}`, '', ...lines, ''].join('\n');
}

/** One row for each measure and one column for each list of scans. */
function buildMeasureRows(measures, scanLists) {
  return Object.entries(measures).map(([name, measure]) => [
    name,
    ...scanLists.map((scans) => formatRate(measure(scans))),
  ]);
}

function formatSummary(runs) {
  const rows = buildMeasureRows(
    { ...ACCURACY_MEASURES, ...BAND_MEASURES, ...DETAIL_MEASURES },
    runs.map((run) => run.onePhoto),
  );
  const rejectionRows = Object.entries(REJECTED_SETS).map(([name, key]) => [
    name,
    ...runs.map((run) => formatRate(measureUnclearShare(run[key]))),
  ]);
  const header = ['Measure', ...runs.map((run) => run.backboneName)];
  return formatTable('One photo a scan', header, [...rows, ...rejectionRows]);
}

function formatScenarios({ onePhoto, threePhotos, threePhotosSingly }) {
  const scenarios = {
    Test: selectTest(onePhoto),
    External: selectExternal(onePhoto),
    'Three photos (simulated)': threePhotos,
    'The same photos singly': threePhotosSingly,
  };
  const measures = { 'Top-1': (scans) => measureTopAccuracy(scans, 1), ...BAND_MEASURES };
  const rows = buildMeasureRows(measures, Object.values(scenarios));
  return formatTable('By split and photo count', ['Measure', ...Object.keys(scenarios)], rows);
}

function formatHeadTable(title, measures, { heads, runs }) {
  const rows = heads.flatMap(({ subject }) =>
    runs.map(({ backboneName, onePhoto }, runIndex) => {
      const scans = onePhoto.filter((scan) => scan.subject === subject);
      const cells = Object.values(measures).map((measure) => formatRate(measure(scans)));
      return [runIndex === 0 ? `**${subject}**` : backboneName, ...cells];
    }),
  );
  return formatTable(title, ['Head', ...Object.keys(measures)], rows);
}

function formatRecall({ heads, runs: [{ onePhoto }] }) {
  const rows = heads.flatMap(({ subject, classes }) =>
    classes.map((key) => {
      const scans = onePhoto.filter((scan) => scan.subject === subject && scan.condition === key);
      const rates = [selectTest, selectExternal].map((select) =>
        measureTopAccuracy(select(scans), 1),
      );
      return [subject, key, ...rates.map(formatRate)];
    }),
  );
  return formatTable('Recall by condition', ['Head', 'Condition', 'Test', 'External'], rows);
}

/** Formats `runs` (results of `simulateScans`, the evaluated model first) as Markdown tables. */
function formatReport(evaluation) {
  return [
    formatSummary(evaluation.runs),
    formatScenarios(evaluation.runs[0]),
    formatHeadTable('Accuracy by head', ACCURACY_MEASURES, evaluation),
    formatHeadTable('Bands by head', BAND_MEASURES, evaluation),
    formatRecall(evaluation),
  ].join('\n');
}

module.exports = { formatReport };
