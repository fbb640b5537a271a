import { findPrerequisite } from '../../../dev/processes';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Returns the options of a Chromium that resolves only loopback, and whose camera shows `cameraFile`. */
export function getLaunchOptions(cameraFile) {
  return {
    executablePath: findPrerequisite('chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFile}`,
      `--host-resolver-rules=MAP * ~NOTFOUND, ${LOOPBACK_HOSTS.map((host) => `EXCLUDE ${host}`).join(', ')}`,
    ],
  };
}
