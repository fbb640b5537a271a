function recordShare(share) {
  globalThis.leafscoutShares = [...(globalThis.leafscoutShares ?? []), share];
}

function downloadCsv({ name, text }) {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}

/** Lists each share in `globalThis.leafscoutShares`. It downloads a CSV and logs the others. */
export const browserSharing = {
  async shareText(text) {
    recordShare({ type: 'text', text });
    console.info(`Opens the share sheet with:\n${text}`);
  },
  async sharePhoto(uri) {
    recordShare({ type: 'photo', uri });
    console.info('Opens the share sheet with a photo');
  },
  async shareCsv(file) {
    recordShare({ type: 'csv', ...file });
    downloadCsv(file);
  },
  async clearExports() {
    globalThis.leafscoutShares = [];
  },
};
