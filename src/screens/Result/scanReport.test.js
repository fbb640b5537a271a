import { getCondition } from '../../../functions/shared/catalog';
import { buildDoneScan, buildFinding, buildScan } from '../../../tests/support/factories';
import { createI18n } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import { createScanReport, getFollowUpDays, getProgressState } from './scanReport';

const DUE_ITEM = { nextTryAt: 0, failureReason: null };

function buildReport(language) {
  const { t } = createI18n(language);
  return createScanReport({ t, language, formatters: createFormatters({ t, language }) });
}

test.each([
  ['queued', DUE_ITEM, true, 'queued'],
  ['uploading', DUE_ITEM, false, 'offline'],
  ['analysing', undefined, true, 'analysing'],
  ['analysing', DUE_ITEM, false, 'sentOffline'],
  ['uploading', { nextTryAt: 1, failureReason: 'timeout' }, true, 'retrying'],
  ['uploading', { nextTryAt: 0, failureReason: 'timeout' }, true, 'uploading'],
  ['uploading', { nextTryAt: 1, failureReason: 'daily_limit' }, true, 'dailyLimit'],
  ['failed', DUE_ITEM, false, 'failed'],
])('a %s scan with item %j and isOnline=%s is in state %s', (status, item, isOnline, expected) => {
  expect(getProgressState(buildScan({ status }), item, isOnline)).toBe(expected);
});

test('follows a diseased scan up after the days that the catalog gives its condition', () => {
  const findings = [buildFinding({ conditionKey: 'late_blight' })];
  expect(getFollowUpDays(buildDoneScan({ crop: 'tomato', findings }))).toBe(
    getCondition('tomato', 'late_blight', 'en').followUpDays,
  );
});

test('speaks the reasons to get help after their heading', () => {
  const lines = buildReport('en').listSpokenLines(buildDoneScan());
  expect(lines.slice(lines.indexOf('When to get help') + 1)).toEqual(
    getCondition('maize', 'leaf_blight', 'en').getHelp,
  );
});

test('summarises the low findings of an unclear scan as possibilities', () => {
  const scan = buildDoneScan({
    outcome: 'unclear',
    band: null,
    unclearReason: 'low_confidence',
    findings: [buildFinding({ band: 'low' })],
  });
  expect(buildReport('en').buildSummary(scan, null)).toContain(
    'Result: No clear result (The signs are not clear enough)\nCould be: Leaf blight (Low confidence)',
  );
});

test("summarises in the user's language", () => {
  expect(buildReport('fr').buildSummary(buildScan(), null)).toContain(
    'Culture\u00a0: Feuille de maïs',
  );
});
