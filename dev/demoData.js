import { addDays, toDateString } from '../src/utils/dates';
import { getAreaM2 } from '../src/utils/geometry/area';
import { toBoundary } from '../src/utils/geometry/boundary';
import { createPlane } from '../src/utils/geometry/plane';

// `corners` are `[x, y]` in metres east and north of the farm's `origin`.
// prettier-ignore
export const DEMO_FARMS = [
  {
    name: 'Hilltop farm', region: 'Ejura, Ashanti', unit: 'ha', origin: [-1.3567, 7.3812],
    fields: [
      {
        name: 'North maize', crop: 'maize', ageDays: 52,
        corners: [[-160, 75], [-10, 98], [6, -10], [-142, -28]],
        notes: [
          { text: 'Count the plants with long grey patches in the first five rows', dueInDays: -1 },
          { text: 'Check the whorls for armyworm after the rain', dueInDays: 3 },
        ],
      },
      {
        name: 'Tomato beds', crop: 'tomato', ageDays: 31,
        corners: [[20, 90], [160, 66], [146, -26], [25, -10]],
        notes: [{ text: 'Stake the two beds beside the path' }],
      },
      {
        name: 'Pepper strip', crop: 'pepper',
        corners: [[-132, -42], [82, -33], [68, -100], [-116, -106]],
      },
    ],
  },
  {
    name: 'River plot', region: 'Offinso', unit: 'ha', origin: [-1.6684, 6.9341],
    fields: [
      {
        name: 'Old cocoa', crop: 'cocoa', ageDays: 2600,
        corners: [[-115, 70], [-10, 105], [5, 35], [-40, -30], [-98, -55]],
        notes: [{ text: 'Remove and bury the black pods', dueInDays: 7 }],
      },
      {
        name: 'Cassava by the river', crop: 'cassava', ageDays: 140,
        corners: [[20, 38], [110, 8], [82, -100], [-62, -78]],
      },
    ],
  },
  { name: 'Home garden', region: null, unit: 'acre', origin: [-1.62, 6.69], fields: [] },
];

/** Returns the values of `saveField` for a field of `DEMO_FARMS`. */
export function buildDemoField({ name, crop, ageDays, corners }, origin) {
  const plane = createPlane(origin);
  const positions = corners.map(([x, y]) => plane.unproject({ x, y }));
  return {
    name,
    crop,
    boundary: toBoundary(positions),
    areaM2: getAreaM2(positions),
    plantedOn: ageDays ? addDays(toDateString(Date.now()), -ageDays) : null,
  };
}

/** Saves a few farms, fields and notes through the store's `actions`. */
export async function addDemoData(actions) {
  const today = toDateString(Date.now());
  for (const { origin, fields, ...farmValues } of DEMO_FARMS) {
    const farm = await actions.saveFarm(farmValues);
    for (const demoField of fields) {
      const field = await actions.saveField({
        farmId: farm.id,
        ...buildDemoField(demoField, origin),
      });
      for (const { text, dueInDays } of demoField.notes ?? []) {
        const dueOn = dueInDays ? addDays(today, dueInDays) : null;
        await actions.saveNote({ fieldId: field.id, text, dueOn });
      }
    }
  }
}
