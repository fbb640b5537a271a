import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { buildSquare } from '../../utils/geometry/boundary';
import { findAreaProblem } from '../../utils/geometry/outline';
import { toPosition } from '../../utils/geometry/plane';
import { M2_PER_UNIT, parseDecimal } from '../../utils/geometry/units';
import { useLocationAccess } from './useLocationAccess';

// An approximate-location permission gives fixes that are kilometres from the field.
const MAX_CENTRE_ACCURACY_M = 100;

function findAreaErrorKey(areaM2) {
  if (Number.isNaN(areaM2)) return 'fields.square.invalid';
  const problem = findAreaProblem(areaM2);
  return problem && `fields.problems.${problem}`;
}

function findFixErrorKey(fix) {
  if (!fix) return 'fields.location.unavailable';
  return fix.accuracyM > MAX_CENTRE_ACCURACY_M ? 'fields.location.imprecise' : null;
}

/** Asks for an area in `unit`, and calls `onDraw` with the corners of that square around the phone. */
export function SquareSheet({ unit, onDraw, onClose }) {
  const { t } = useTranslation();
  const { findCurrentFix } = useLocationAccess();
  const [runTask, isLocating] = useExclusiveTask();
  const [text, setText] = useState('');
  const [errorKey, setErrorKey] = useState(null);

  // A fix that arrives after the sheet was closed must not replace points drawn since.
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function drawSquare() {
    const areaM2 = parseDecimal(text) * M2_PER_UNIT[unit];
    const areaErrorKey = findAreaErrorKey(areaM2);
    setErrorKey(areaErrorKey);
    if (areaErrorKey) return;

    const fix = await findCurrentFix();
    const fixErrorKey = findFixErrorKey(fix);
    setErrorKey(fixErrorKey);
    if (fixErrorKey || !isOpen.current) return;
    onClose();
    onDraw(buildSquare(toPosition(fix), areaM2));
  }

  return (
    <Sheet title={t('fields.square.action')} onClose={onClose}>
      <TextField
        autoFocus
        label={t(`fields.square.area.${unit}`)}
        keyboardType="decimal-pad"
        value={text}
        error={errorKey && t(errorKey)}
        hint={t('fields.square.message')}
        onChangeText={(newText) => {
          setText(newText);
          setErrorKey(null);
        }}
        onSubmitEditing={() => runTask(drawSquare)}
      />
      <Button
        label={t(isLocating ? 'fields.walk.accuracy.searching' : 'fields.square.submit')}
        isBusy={isLocating}
        onPress={() => runTask(drawSquare)}
      />
    </Sheet>
  );
}
