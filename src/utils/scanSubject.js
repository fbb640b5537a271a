import { getPartsForCrop } from '../../functions/shared/crops';

/** Returns what a scan or a capture draft shows, as the params of the Camera route. */
export function getSubject({ fieldId, crop, part }) {
  return { fieldId, crop, part };
}

/** Returns `part` when `crop` offers it. The one part that a crop may lack, pod, becomes fruit. */
export function getClosestPart(crop, part) {
  return getPartsForCrop(crop).includes(part) ? part : 'fruit';
}
