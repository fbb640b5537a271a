import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Returns a function that opens the field editor for a new field of `crop`. The editor returns to
 * the calling screen, which keeps its state and receives `onCreated(fieldId)`.
 */
export function useFieldCreation({ crop, onCreated }) {
  const navigation = useNavigation();
  const route = useRoute();
  const createdFieldId = route.params?.createdFieldId;
  const reportCreatedField = useEffectEvent(onCreated);

  useEffect(() => {
    if (!createdFieldId) return;
    navigation.setParams({ createdFieldId: undefined });
    reportCreatedField(createdFieldId);
  }, [createdFieldId, navigation]);

  return () => navigation.navigate('FieldEditor', { crop, returnTo: route.name });
}
