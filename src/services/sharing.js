import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { Failure } from '../utils/failures';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const JPEG_TYPE = { mimeType: 'image/jpeg', UTI: 'public.jpeg' };
const DOWNLOAD_TIMEOUT_MS = 60_000;

const getExportsDirectory = () => new Directory(Paths.cache, 'exports');

// Android's receiver reads a file after `shareAsync` resolves. Each file therefore gets its own
// directory, where no later share overwrites it, and stays until `clearExports`.
function writeExportFile(name, bytes) {
  try {
    const directory = new Directory(getExportsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, name);
    file.write(bytes);
    return file;
  } catch (cause) {
    throw new Failure('storage_full', `Could not write export file: name=${name}`, { cause });
  }
}

async function downloadPhoto(url) {
  const file = writeExportFile('leafscout-photo.jpg', new Uint8Array(0));
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    return await File.downloadFileAsync(url, file, { idempotent: true, signal: controller.signal });
  } catch (cause) {
    const kind = controller.signal.aborted ? 'timeout' : 'no_connection';
    throw new Failure(kind, 'Could not download the photo to share', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** The phone's share sheet. No method reports whether the user sent or cancelled. */
export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  /** `uri` is a local file URI, or a signed URL that is downloaded first. */
  async sharePhoto(uri) {
    const file = uri.startsWith('file:') ? new File(uri) : await downloadPhoto(uri);
    if (!file.exists) throw new Failure('missing_photo', `Photo file not found: name=${file.name}`);
    await shareAsync(file.uri, JPEG_TYPE);
  },

  async shareCsv({ name, text }) {
    // Bytes cross the native bridge unchanged, whereas a string decoder may drop the leading BOM.
    const file = writeExportFile(name, new TextEncoder().encode(text));
    await shareAsync(file.uri, CSV_TYPE);
  },

  async clearExports() {
    const directory = getExportsDirectory();
    if (directory.exists) directory.delete();
  },
};
