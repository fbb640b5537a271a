import { DatePicker } from './DatePicker';
import { device } from './device';
import { createMapView } from './map/createMapView';
import { createPhotoFiles } from './photoFiles';
import { sharing } from './sharing';

/** Returns every service that the phone itself provides. */
export function createPhoneServices({ mapboxAccessToken }) {
  return {
    ...device,
    createPhotoFiles,
    DatePicker,
    MapView: createMapView({ accessToken: mapboxAccessToken }),
    sharing,
  };
}
