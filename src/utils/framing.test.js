import * as fc from 'fast-check';
import {
  CENTRED_VIEWPORT,
  getCameraLayout,
  getGuideSquare,
  getViewportSquare,
  moveViewport,
} from './framing';

const LAYOUT = { guide: { width: 300, height: 300 }, preview: { width: 400, height: 800 } };
const LANDSCAPE_PHOTO = { width: 2000, height: 1000 };
const FIXED_SEED = { seed: 1 };

const screens = fc.record({
  width: fc.integer({ min: 320, max: 1024 }),
  height: fc.integer({ min: 568, max: 1366 }),
});
const photoSizes = fc.record({
  width: fc.integer({ min: 100, max: 9000 }),
  height: fc.integer({ min: 100, max: 9000 }),
});

describe('getGuideSquare', () => {
  // 4,000 px cover 800 dp, so the guide's 300 dp are 1,500 px.
  test('allows for the sides that the preview crops off a 4:3 sensor', () => {
    expect(getGuideSquare({ width: 3000, height: 4000 }, LAYOUT)).toEqual({
      originX: 750,
      originY: 1250,
      size: 1500,
    });
  });

  test('gives the same square when the phone is held sideways', () => {
    expect(getGuideSquare({ width: 4000, height: 3000 }, LAYOUT)).toEqual({
      originX: 1250,
      originY: 750,
      size: 1500,
    });
  });

  test('gives the same square for a photo that iOS has cropped to the preview', () => {
    expect(getGuideSquare({ width: 2000, height: 4000 }, LAYOUT)).toEqual({
      originX: 250,
      originY: 1250,
      size: 1500,
    });
  });

  // 1,000 px cover 400 dp, so the guide's 300 dp are 750 px.
  test('allows for the ends that the preview crops off a sensor narrower than the screen', () => {
    expect(getGuideSquare({ width: 1000, height: 3000 }, LAYOUT).size).toBe(750);
  });
});

describe('getCameraLayout', () => {
  const insets = { top: 47, bottom: 34 };

  test('centres the preview on the guide', () => {
    const property = fc.property(screens, (screen) => {
      const { guide, preview } = getCameraLayout(screen, insets);
      expect(guide.top + guide.height / 2).toBeCloseTo(preview.top + preview.height / 2);
      expect(guide.left + guide.width / 2).toBeCloseTo(preview.left + preview.width / 2);
    });
    fc.assert(property, FIXED_SEED);
  });

  test('covers the screen with the preview', () => {
    const property = fc.property(screens, (screen) => {
      const { preview } = getCameraLayout(screen, insets);
      expect(preview.top).toBeLessThanOrEqual(0);
      expect(preview.top + preview.height).toBeGreaterThanOrEqual(screen.height);
    });
    fc.assert(property, FIXED_SEED);
  });
});

describe('a gallery viewport', () => {
  const getSquareAfter = (change, photoSize = LANDSCAPE_PHOTO) =>
    getViewportSquare(photoSize, moveViewport(CENTRED_VIEWPORT, photoSize, change));

  test('starts on the centre square', () => {
    expect(getSquareAfter({})).toEqual({ originX: 500, originY: 0, size: 1000 });
  });

  test('shows more of the left when the photo is dragged to the right', () => {
    expect(getSquareAfter({ moveX: 0.25 }).originX).toBe(250);
  });

  test('stops at the edge of the photo', () => {
    expect(moveViewport(CENTRED_VIEWPORT, LANDSCAPE_PHOTO, { moveX: -3 }).x).toBe(-0.5);
  });

  test('keeps the point under the centre of the frame while zooming', () => {
    const viewport = moveViewport({ zoom: 1, x: 0.25, y: 0 }, LANDSCAPE_PHOTO, { scale: 2 });
    expect(getViewportSquare(LANDSCAPE_PHOTO, viewport)).toEqual({
      originX: 500,
      originY: 250,
      size: 500,
    });
  });

  test('never gives a square outside the photo', () => {
    const offsets = fc.double({ min: -50, max: 50, noNaN: true });
    const scales = fc.double({ min: 0.1, max: 10, noNaN: true });
    const changes = fc.record({ scale: scales, moveX: offsets, moveY: offsets });
    const property = fc.property(photoSizes, changes, (photoSize, change) => {
      const { originX, originY, size } = getSquareAfter(change, photoSize);
      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(originX + size).toBeLessThanOrEqual(photoSize.width);
      expect(originY + size).toBeLessThanOrEqual(photoSize.height);
    });
    fc.assert(property, FIXED_SEED);
  });
});
