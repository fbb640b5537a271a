/** The icon of each collection, in the order of the export sheet. */
export const COLLECTION_ICONS = {
  scans: 'scan',
  notes: 'clipboard',
  fields: 'location',
  farms: 'map',
};
