import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { CROPS } from '../../../functions/shared/crops';
import { useSession } from '../../hooks/useSession';
import { useUserStore } from '../../hooks/useUserStore';
import { getClosestPart } from '../../utils/scanSubject';

/** Returns the crop of the newest of `scans`, which is the one that the user most likely grows. */
function getDefaultCrop(scans) {
  let newestScan = null;
  for (const scan of scans.values()) {
    if (!newestScan || scan.capturedAt > newestScan.capturedAt) newestScan = scan;
  }
  return newestScan?.crop ?? CROPS[0];
}

/** The field, crop and part chosen on the Scan tab. It consumes the route's `fieldId` param. */
export function useScanChoice() {
  const navigation = useNavigation();
  const requestedFieldId = useRoute().params?.fieldId;
  const { store } = useSession();
  const [fieldId, setFieldId] = useState(null);
  const [crop, setCrop] = useState(() => getDefaultCrop(store.getState().scans));
  const [part, setPart] = useState('leaf');
  const [seenFieldId, setSeenFieldId] = useState(undefined);
  const hasField = useUserStore((state) => state.fields.has(fieldId));

  function selectField(id) {
    setFieldId(id);
    const field = store.getState().fields.get(id);
    if (field) setCrop(field.crop);
  }

  if (requestedFieldId !== seenFieldId) {
    setSeenFieldId(requestedFieldId);
    if (requestedFieldId) selectField(requestedFieldId);
  }
  useEffect(() => {
    if (requestedFieldId) navigation.setParams({ fieldId: undefined });
  }, [navigation, requestedFieldId]);

  return {
    subject: { fieldId: hasField ? fieldId : null, crop, part: getClosestPart(crop, part) },
    selectField,
    selectCrop: setCrop,
    selectPart: setPart,
  };
}
