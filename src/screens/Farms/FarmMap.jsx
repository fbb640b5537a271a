import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMap } from '../../components/FieldMap';
import { IconButton } from '../../components/IconButton';
import { radius, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useUserStore } from '../../hooks/useUserStore';
import { listLocatedScans } from '../../store/selectors/farmSummaries';
import { isInsideBoundary, listFieldPositions } from '../../utils/geometry/boundary';
import { toPosition } from '../../utils/geometry/plane';
import { ScanPin } from './ScanPin';

// Each pin is a native view, and older scans would bury the outlines.
const MAX_PIN_COUNT = 30;
const PADDING = { top: 18, right: 18, bottom: 36, left: 18 };

/** The farm's `fields` and their latest scans. A tap inside a field calls `onFieldPress(fieldId)`. */
export function FarmMap({ fields, onFieldPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const scans = useUserStore((state) => state.scans);

  const fittedFocus = useMemo(() => ({ positions: listFieldPositions(fields) }), [fields]);
  const [refit, setRefit] = useState(null);
  const focus = refit?.positions === fittedFocus.positions ? refit : fittedFocus;

  const markers = useMemo(
    () =>
      listLocatedScans(scans, fields, MAX_PIN_COUNT)
        .reverse()
        .map((scan) => ({
          id: scan.id,
          position: toPosition(scan),
          isInteractive: true,
          element: (
            <ScanPin
              scan={scan}
              onPress={() => navigation.navigate('Result', { scanId: scan.id })}
            />
          ),
        })),
    [scans, fields, navigation],
  );

  function selectField(position) {
    const field = fields.find(({ boundary }) => isInsideBoundary(position, boundary));
    if (field) onFieldPress(field.id);
  }

  return (
    <FieldMap
      label={t('farms.detail.map')}
      fields={fields}
      focus={focus}
      padding={PADDING}
      markers={markers}
      onPress={selectField}
      style={[styles.map, isCompact && styles.compactMap]}
    >
      {({ isMovedByUser }) =>
        isMovedByUser && (
          <IconButton
            variant="overMap"
            icon="expand-outline"
            label={t('farms.detail.showAllFields')}
            onPress={() => setRefit({ ...fittedFocus })}
            style={styles.refitButton}
          />
        )
      }
    </FieldMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 232, borderRadius: radius.hero },
  compactMap: { height: 184 },
  refitButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
