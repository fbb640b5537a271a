import { expect } from '@playwright/test';
import sharp from 'sharp';
import { getCameraLayout, getGuideSquare } from '../../../src/utils/framing';

const CAMERA_FRAME_SIZE = 1200;
const NO_INSETS = { top: 0, bottom: 0 };

export function getRadio(app, name) {
  return app.page.getByRole('radio', { name, exact: true });
}

/** Points the camera so that the centre square of `jpeg` fills the framing guide, as a user would. */
export async function aimCameraAt(app, jpeg) {
  const layout = getCameraLayout(app.page.viewportSize(), NO_INSETS);
  const { size } = getGuideSquare({ width: CAMERA_FRAME_SIZE, height: CAMERA_FRAME_SIZE }, layout);
  const margin = Math.round((CAMERA_FRAME_SIZE - size) / 2);
  const frame = await sharp(jpeg)
    .resize(size, size)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, extendWith: 'mirror' })
    .jpeg({ quality: 95 })
    .toBuffer();
  await app.setCameraPhoto(frame);
}

/** Opens the Scan tab and selects `crop` and `part`. */
export async function chooseSubject(app, { crop = 'maize', part = 'leaf' } = {}) {
  await app.openTab('scan');
  await getRadio(app, app.t(`common.crops.${crop}`)).click();
  await getRadio(app, app.t(`common.parts.${part}`, { context: crop })).click();
}

export async function waitForPreview(app) {
  await app.page.waitForFunction(() => {
    const video = globalThis.document.querySelector('video');
    return video !== null && video.readyState === video.HAVE_ENOUGH_DATA;
  });
}

export function getPhotoSlot(app, number) {
  return app.getButton(app.t('scan.photoNumber', { number }));
}

/** On the Camera screen, takes the photo that fills slot `number`. */
export async function takePhoto(app, number = 1) {
  await waitForPreview(app);
  await app.press(app.t('scan.camera.shutter'));
  await getPhotoSlot(app, number).waitFor();
}

/** Presses the gallery button and picks `jpeg`, which leaves the app on the positioning step. */
export async function pickGalleryPhoto(app, jpeg) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.press(app.t('scan.chooseFromGallery'));
  await (
    await chooserPromise
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

/** Adds the centre square of `jpeg` from the gallery as the photo in slot `number`. */
export async function addGalleryPhoto(app, jpeg, number = 1) {
  await pickGalleryPhoto(app, jpeg);
  await app.press(app.t('scan.position.use'));
  await getPhotoSlot(app, number).waitFor();
}

/** On the Camera screen, presses Submit and waits for Result. */
export async function pressSubmit(app) {
  await app.press(app.t('scan.camera.submit'));
  await expect(app.getButton(app.t('result.delete.button'))).toBeVisible();
}

/** Goes from any tab through the camera to Result. It does not wait for the analysis. */
export async function submitScan(app, { crop, part, photoCount = 1 } = {}) {
  await chooseSubject(app, { crop, part });
  await app.press(app.t('scan.openCamera'));
  for (let number = 1; number <= photoCount; number += 1) await takePhoto(app, number);
  await pressSubmit(app);
}
