import { useNavigation } from '@react-navigation/native';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

const CAUSE_TILES = {
  fungus: { icon: 'leaf' },
  water_mould: { icon: 'water', tone: 'info' },
  bacteria: { icon: 'ellipsis-horizontal-circle', tone: 'info' },
  virus: { icon: 'medical', tone: 'neutral' },
  insect: { icon: 'bug', tone: 'warning' },
  mite: { icon: 'bug', tone: 'warning' },
  nematode: { icon: 'git-branch', tone: 'warning' },
  nutrition: { icon: 'nutrition', tone: 'neutral' },
  environment: { icon: 'partly-sunny', tone: 'neutral' },
  several: { icon: 'layers', tone: 'neutral' },
};

/** A row that opens the guide page of a catalog `condition`. `hasTile` adds its cause's icon. */
export function ConditionRow({ condition, subtitle = condition.summary, hasTile }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={hasTile && <IconTile size={44} {...CAUSE_TILES[condition.cause]} />}
      title={condition.name}
      subtitle={subtitle}
      onPress={() =>
        navigation.push('Condition', { crop: condition.crop, conditionKey: condition.key })
      }
    />
  );
}
