import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTreatmentWarning } from '../../functions/shared/catalog';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useServices } from '../hooks/useServices';
import { IconButton } from './IconButton';

/**
 * Reads the lines that `getLines()` returns, then the treatment warning. Each line is one
 * utterance, which gives a pause between lines and stays far below Android's limit of 4,000
 * characters. Reading stops when the button unmounts or its screen becomes inactive.
 */
export function ReadAloudButton({ getLines }) {
  const { t, i18n } = useTranslation();
  const { speech } = useServices();
  const isScreenActive = useIsScreenActive();
  const [reading, setReading] = useState(null);
  if (reading && !isScreenActive) setReading(null);

  useEffect(() => {
    if (!reading) return undefined;
    const { lines, language } = reading;
    let isCurrent = true;
    lines.forEach((line) => speech.speak(line, { language }));
    speech.speak(getTreatmentWarning(language), {
      language,
      onEnd: () => isCurrent && setReading(null),
    });
    return () => {
      isCurrent = false;
      speech.stop();
    };
  }, [speech, reading]);

  return (
    <IconButton
      variant={reading ? 'primary' : 'tinted'}
      icon={reading ? 'stop' : 'volume-high'}
      label={t(reading ? 'guide.stopReading' : 'guide.readAloud')}
      onPress={() => setReading(reading ? null : { lines: getLines(), language: i18n.language })}
    />
  );
}
