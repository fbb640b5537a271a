import { isLive, updateRecord } from '../store/entries';
import { getPhotoName, getThumbnailName } from '../utils/photoNames';

const RETAINED_SCAN_COUNT = 200;
// Keeps the work away from start-up, and gives a capture time to record its file in the draft.
const CLEANUP_DELAY_MS = 60_000;

const hasLocalPhotos = (scan) => scan.photos.some((photo) => photo.localUri !== null);

/** Removes the full-size photos of the done scans that are not among the newest. */
async function removeOldPhotos({ replica, photoFiles }) {
  let oldScans = [];
  await replica.commit(() => {
    const oldEntries = [...replica.entries.scans.values()]
      .filter((entry) => isLive(entry) && hasLocalPhotos(entry.record))
      .sort((first, second) => second.record.capturedAt - first.record.capturedAt)
      .slice(RETAINED_SCAN_COUNT)
      .filter((entry) => entry.record.status === 'done');
    oldScans = oldEntries.map((entry) => entry.record);
    return oldEntries.map((entry) => {
      const photos = entry.record.photos.map((photo) => ({ ...photo, localUri: null }));
      return { collection: 'scans', entry: updateRecord(entry, { photos }) };
    });
  });
  // The records change first, so that none ever names a missing file.
  const names = oldScans.flatMap((scan) => scan.photos.map(({ id }) => getPhotoName(id)));
  await Promise.all(names.map((name) => photoFiles.remove(name)));
}

/** Removes those of `fileNames` that neither a scan nor the capture draft refers to. */
async function removeOrphanFiles({ replica, photoFiles }, fileNames) {
  // The photos of an unreadable scan cannot be told from orphans.
  if (replica.unreadableRecords.some(({ collection }) => collection === 'scans')) return;
  await replica.waitForWrites();
  const { scans, drafts } = replica.store.getState();
  const photos = [...scans.values()].flatMap((scan) => scan.photos);
  const usedNames = new Set(
    photos
      .concat(drafts.capture?.photos ?? [])
      .flatMap(({ id, localUri }) => [localUri, getThumbnailName(id)]),
  );
  const orphanNames = fileNames.filter((name) => !usedNames.has(name));
  await Promise.all(orphanNames.map((name) => photoFiles.remove(name)));
}

/** Limits the space that local photos take, online or not, until `session` closes. */
export function startPhotoCleanup(context) {
  const { session, replica, photoFiles, onError } = context;
  let isScheduled = false;

  function runLater(task) {
    session.startTimer(() => session.trackTask(task().catch(onError)), CLEANUP_DELAY_MS);
  }

  function scheduleRetention() {
    if (isScheduled) return;
    isScheduled = true;
    runLater(() => {
      isScheduled = false;
      return removeOldPhotos(context);
    });
  }

  // A file is an orphan only if it is still unused a full delay after it was listed.
  runLater(async () => {
    const fileNames = await photoFiles.list();
    runLater(() => removeOrphanFiles(context, fileNames));
  });
  scheduleRetention();
  session.addCleanup(
    replica.store.subscribe((state, previousState) => {
      if (state.scans !== previousState.scans) scheduleRetention();
    }),
  );
}
