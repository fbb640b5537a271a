import { useMemo } from 'react';
import { listFarmFields } from '../store/selectors/farmSummaries';
import { useUserStore } from './useUserStore';

/** Returns the fields of `farmId`, sorted by name, without `excludedFieldId`. */
export function useFarmFields(farmId, excludedFieldId) {
  const fields = useUserStore((state) => state.fields);
  return useMemo(
    () => listFarmFields(fields, farmId).filter((field) => field.id !== excludedFieldId),
    [fields, farmId, excludedFieldId],
  );
}
