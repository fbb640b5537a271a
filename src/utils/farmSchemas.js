import { mixed, object, string } from 'yup';
import { CROPS } from '../../functions/shared/crops';
import { MAX_NAME_LENGTH, MAX_REGION_LENGTH } from '../../functions/shared/limits';
import { AREA_UNITS } from './geometry/units';

// Every message is a translation key.

function buildNameSchema(requiredMessage) {
  return string().trim().required(requiredMessage).max(MAX_NAME_LENGTH, 'farms.form.nameTooLong');
}

const farmNameSchema = buildNameSchema('farms.form.nameRequired');

export const farmSchema = object({
  name: farmNameSchema,
  region: string().trim().max(MAX_REGION_LENGTH, 'farms.form.regionTooLong'),
  unit: mixed().oneOf(AREA_UNITS).required(),
});

/** Returns the field form's schema. It requires one of `farmIds`, or without any a farm's name. */
export function buildFieldSchema(farmIds) {
  const farmMessage = 'fields.form.farmRequired';
  return object({
    name: buildNameSchema('fields.form.nameRequired'),
    crop: mixed().oneOf(CROPS).required('fields.form.cropRequired'),
    ...(farmIds.length > 0
      ? { farmId: mixed().oneOf(farmIds, farmMessage).required(farmMessage) }
      : { farmName: farmNameSchema }),
  });
}
