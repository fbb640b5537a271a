import { Switch } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/components/Button';
import { ListRow } from '../../src/components/ListRow';
import { Sheet } from '../../src/components/Sheet';
import { addDemoData } from '../demoData';
import { devSettings } from '../devSettings';

const SWITCH_LABELS = {
  isAirplaneMode: 'Airplane mode',
  areUploadsFailing: 'Failing uploads',
  areUploadsSlow: 'Slow uploads',
  isAnalysisFailing: 'Failing analysis',
  isCameraDenied: 'Camera denied',
  isLocationDenied: 'Location denied',
  isStorageFull: 'Full storage',
};

export function DevMenu({ session, onClose }) {
  const settings = useStore(devSettings);
  return (
    <Sheet title="Dev menu" onClose={onClose}>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <ListRow
          key={name}
          title={label}
          trailing={
            <Switch
              aria-label={label}
              value={settings[name]}
              onValueChange={(value) => devSettings.setState({ [name]: value })}
            />
          }
        />
      ))}
      <Button
        variant="secondary"
        label="Add demo data"
        disabled={!session}
        onPress={() => addDemoData(session.store.actions).then(onClose)}
      />
    </Sheet>
  );
}
