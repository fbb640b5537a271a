import { addDays, toDateString } from '../../src/utils/dates';
import { loadPhoto } from '../e2e/support/photos';
import {
  buildDoneScan,
  buildFarm,
  buildField,
  buildFinding,
  buildNote,
  buildScan,
} from '../support/factories';

const HOUR_MS = 3_600_000;

// The browser's time zone, Africa/Accra, is UTC all year.
const getDate = (dayCount) => addDays(toDateString(Date.now()), dayCount);

const HEALTHY = { outcome: 'healthy', findings: [] };
const UNCLEAR = { outcome: 'unclear', band: null, unclearReason: 'low_confidence', findings: [] };

function buildDiagnosis(conditionKey, band) {
  return { band, findings: [buildFinding({ conditionKey, band })] };
}

/** Returns `scan`, captured `ageHours` ago in `field`, showing the JPEG `jpeg`. */
function locateScan(scan, { field, ageHours, jpeg }) {
  return {
    ...scan,
    fieldId: field.id,
    crop: field.crop,
    capturedAt: Math.round(Date.now() - ageHours * HOUR_MS),
    photos: [{ ...scan.photos[0], jpeg }],
  };
}

/** Returns two farms with fields, scans and notes. */
export async function buildAccount() {
  const farms = [buildFarm({ region: 'Ejura' }), buildFarm({ name: 'River plot' })];
  const fields = [
    buildField({ farmId: farms[0].id }),
    buildField({ farmId: farms[0].id, name: 'Tomato beds', crop: 'tomato' }),
    buildField({ farmId: farms[0].id, name: 'Pepper strip', crop: 'pepper' }),
    buildField({ farmId: farms[1].id, name: 'Old cocoa', crop: 'cocoa' }),
  ];
  const [maize, tomato, pepper, cocoa] = fields;
  const scans = await Promise.all(
    [
      [{}, maize, 0.4, 'maize_leaf_blight'],
      [buildDiagnosis('early_blight', 'medium'), tomato, 1.1, 'tomato_early_blight'],
      [HEALTHY, maize, 72.3, 'maize_healthy'],
      [UNCLEAR, pepper, 72.8, 'pepper_leaf_spot'],
      [{ part: 'pod', ...buildDiagnosis('black_pod', 'high') }, cocoa, 170, 'cocoa_black_pod'],
      [buildDiagnosis('rust', 'medium'), maize, 500, 'maize_rust'],
    ].map(async ([result, field, ageHours, sampleName]) =>
      locateScan(buildDoneScan(result), { field, ageHours, jpeg: await loadPhoto(sampleName) }),
    ),
  );
  const notes = [
    [maize, 'Count plants with patches along the stream side', -1, { scanId: scans[0].id }],
    [cocoa, 'Remove and bury black pods', 0],
    [tomato, 'Ask the extension officer about resistant seed', 8],
    [pepper, 'Check under leaves for whitefly', -3, { status: 'done' }],
  ].map(([field, text, dayCount, values]) =>
    buildNote({ fieldId: field.id, text, dueOn: getDate(dayCount), ...values }),
  );
  return { farms, fields, scans, notes };
}

/** Returns done maize scans that all show the drawn leaf. */
export function buildMaizeAccount() {
  const farm = buildFarm();
  const fields = ['North maize', 'Stream side'].map((name) =>
    buildField({ farmId: farm.id, name }),
  );
  const scans = [
    [{}, 0.4],
    [buildDiagnosis('leaf_blight', 'medium'), 1.1],
    [UNCLEAR, 24.6],
    [buildDiagnosis('grey_leaf_spot', 'medium'), 72.3],
    [{}, 72.8],
  ].map(([result, ageHours], index) =>
    locateScan(buildDoneScan(result), { field: fields[index % fields.length], ageHours }),
  );
  return { farms: [farm], fields, scans };
}

/** Returns records whose names and text are as long as the forms allow. */
export function buildLongTextAccount() {
  const farm = buildFarm({ name: 'Coopérative des planteurs de la vallée du Bandama, bloc nord' });
  const name = 'Grande parcelle derrière la maison de tante Adjoua, côté est';
  const field = buildField({ farmId: farm.id, name });
  const scan = locateScan(buildDoneScan(), { field, ageHours: 0.1 });
  const text = 'Walk every row from the stream to the road and count the spotted plants. '.repeat(
    20,
  );
  const note = buildNote({ fieldId: field.id, scanId: scan.id, text, dueOn: getDate(-12) });
  return { farms: [farm], fields: [field], scans: [scan], notes: [note] };
}

/** Returns one failed scan in `field` for each of `failureReasons`. */
export async function buildFailedScans(field, failureReasons) {
  const jpeg = await loadPhoto('tomato_late_blight');
  return failureReasons.map((failureReason, index) => {
    const scan = buildScan({ status: 'failed', failureReason, analysisRequestId: 'request-1' });
    return locateScan(scan, { field, ageHours: 0.2 + index, jpeg });
  });
}
