// The icon and tone of each scan status and outcome.

export const STATUS_STYLES = {
  queued: { icon: 'cloud-offline', tone: 'info' },
  uploading: { icon: 'cloud-upload', tone: 'info' },
  analysing: { icon: 'search', tone: 'info' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export const OUTCOME_STYLES = {
  diseased: { icon: 'bug', tone: 'danger' },
  healthy: { icon: 'checkmark-circle', tone: 'success' },
  unclear: { icon: 'camera', tone: 'warning' },
};
