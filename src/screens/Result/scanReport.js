import {
  getCondition,
  getOutcomeAdvice,
  getTreatmentWarning,
} from '../../../functions/shared/catalog';
import { listConditionLines } from '../../utils/conditionText';
import { toDateString } from '../../utils/dates';

const HEALTHY_FOLLOW_UP_DAYS = 7;
const DEFAULT_FOLLOW_UP_DAYS = 3;

const splitLines = (text) => (text ?? '').split('\n').filter(Boolean);

/**
 * Returns the catalog condition of `finding`. A key that this app version does not know gives the
 * English text that the server stored, with `isInCatalog` false.
 */
export function getFindingCondition(scan, finding, language) {
  const condition = getCondition(scan.crop, finding.conditionKey, language);
  if (condition) return { ...condition, isInCatalog: true };
  return {
    isInCatalog: false,
    name: finding.conditionName,
    signs: splitLines(finding.signs),
    lookAlikes: [],
    doNow: splitLines(scan.guidance),
    prevent: [],
    getHelp: [],
  };
}

/** Returns the days after which the user should look at the plants of `scan` again. */
export function getFollowUpDays(scan) {
  if (scan.outcome === 'healthy') return HEALTHY_FOLLOW_UP_DAYS;
  if (scan.outcome !== 'diseased') return DEFAULT_FOLLOW_UP_DAYS;
  return getFindingCondition(scan, scan.findings[0], 'en').followUpDays ?? DEFAULT_FOLLOW_UP_DAYS;
}

/**
 * Returns the state that Result shows for a scan that is not done, which is a key of the texts
 * `result.progress`. `queueItem` may be undefined.
 */
export function getProgressState(scan, queueItem, isOnline) {
  if (scan.status === 'failed') return 'failed';
  if (!isOnline) return scan.status === 'analysing' ? 'sentOffline' : 'offline';
  if (queueItem?.failureReason === 'daily_limit') return 'dailyLimit';
  return queueItem?.failureReason && queueItem.nextTryAt > 0 ? 'retrying' : scan.status;
}

/** Returns the functions that put a scan into words for speech and for sharing. */
export function createScanReport({ t, language, formatters }) {
  const { formatDate, formatTime, getFindingName, getScanSubject, getScanTitle } = formatters;

  function listAlternativeLines(scan) {
    const isDiseased = scan.outcome === 'diseased';
    return scan.findings.slice(isDiseased ? 1 : 0).map((finding) =>
      t(isDiseased ? 'result.share.couldAlsoBe' : 'result.share.couldBe', {
        value: `${getFindingName(scan.crop, finding)} (${t(`common.bands.${finding.band}`)})`,
      }),
    );
  }

  function describeResult(scan) {
    if (scan.status !== 'done') return t('result.share.pending');
    const detail = scan.band ? `common.bands.${scan.band}` : `result.unclear.${scan.unclearReason}`;
    return `${getScanTitle(scan)} (${t(detail)})`;
  }

  /** Returns the lines that are read aloud for a done `scan`. */
  function listSpokenLines(scan) {
    const adviceLines =
      scan.outcome === 'diseased'
        ? listConditionLines(getFindingCondition(scan, scan.findings[0], language), t)
        : getOutcomeAdvice(scan.unclearReason ?? scan.outcome, language);
    return [describeResult(scan), ...listAlternativeLines(scan), ...adviceLines];
  }

  /** Returns the text for an adviser. It has no coordinates. `fieldLabel` may be `null`. */
  function buildSummary(scan, fieldLabel) {
    // No year matches the empty date, so the year is always written.
    const date = formatDate(toDateString(scan.capturedAt), '');
    return [
      t('result.share.heading'),
      t('result.share.date', { value: `${date} ${formatTime(scan.capturedAt)}` }),
      t('result.share.crop', { value: getScanSubject(scan) }),
      ...(fieldLabel ? [t('result.share.field', { value: fieldLabel })] : []),
      t('result.share.result', { value: describeResult(scan) }),
      ...listAlternativeLines(scan),
      '',
      getTreatmentWarning(language),
    ].join('\n');
  }

  return { listSpokenLines, buildSummary };
}
