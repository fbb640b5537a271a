import { compareByName } from '../../utils/text';

/**
 * Returns `{ farm, fields }` for each farm that has fields. Fields of `preferredCrop`, and the farms
 * that have one, come first; the rest of the order is by name.
 */
export function groupFieldsByFarm(farms, fields, preferredCrop) {
  const compareByCrop = (first, second) =>
    Number(second.crop === preferredCrop) - Number(first.crop === preferredCrop);
  const sortedFields = [...fields.values()].sort(
    (first, second) => compareByCrop(first, second) || compareByName(first, second),
  );
  return [...farms.values()]
    .map((farm) => ({ farm, fields: sortedFields.filter((field) => field.farmId === farm.id) }))
    .filter((group) => group.fields.length > 0)
    .sort(
      (first, second) =>
        compareByCrop(first.fields[0], second.fields[0]) || compareByName(first.farm, second.farm),
    );
}

/** Returns "Field · Farm" for `fieldId`, or `null` when the store has no such field. */
export function selectFieldLabel(state, fieldId) {
  const field = state.fields.get(fieldId);
  if (!field) return null;
  return [field.name, state.farms.get(field.farmId)?.name].filter(Boolean).join(' · ');
}
