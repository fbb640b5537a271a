import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUserStore } from '../../hooks/useUserStore';

const NO_FILTERS = { farmId: null, fieldId: null, crop: null, status: null, outcome: null };

/**
 * Returns History's `filters` and the functions that change them. The filters are the route's
 * params, so `navigate('History', { fieldId })` replaces them all with that one.
 */
export function useHistoryFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const farms = useUserStore((state) => state.farms);
  const fields = useUserStore((state) => state.fields);

  const filters = useMemo(() => {
    const { farmId, fieldId, crop, status, outcome } = { ...NO_FILTERS, ...params };
    // A deleted farm or field no longer filters.
    return {
      farmId: farms.has(farmId) ? farmId : null,
      fieldId: fields.has(fieldId) ? fieldId : null,
      crop,
      status,
      outcome,
    };
  }, [params, farms, fields]);

  function setFilter(name, value) {
    const newFilters = { ...filters, [name]: value };
    const { farmId, fieldId } = newFilters;
    // A field outside the chosen farm matches nothing, so the latest choice replaces the other.
    if (farmId && fieldId && fields.get(fieldId)?.farmId !== farmId) {
      newFilters[name === 'farmId' ? 'fieldId' : 'farmId'] = null;
    }
    navigation.setParams(newFilters);
  }

  return {
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    setFilter,
    clearFilters: () => navigation.setParams(NO_FILTERS),
  };
}
