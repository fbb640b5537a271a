import { useNavigation } from '@react-navigation/native';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

const DISEASE_TILE = { icon: 'leaf', tone: 'success' };
const PEST_TILE = { icon: 'bug', tone: 'warning' };
const CAUSE_TILES = {
  insect: PEST_TILE,
  mite: PEST_TILE,
  nematode: PEST_TILE,
  nutrition: { icon: 'water', tone: 'info' },
  environment: { icon: 'partly-sunny', tone: 'info' },
};

/** A row that opens the guide page of a catalog `condition`. `hasTile` adds its cause's icon. */
export function ConditionRow({ condition, subtitle = condition.summary, hasTile }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        hasTile && <IconTile size={44} {...(CAUSE_TILES[condition.cause] ?? DISEASE_TILE)} />
      }
      title={condition.name}
      subtitle={subtitle}
      onPress={() =>
        navigation.push('Condition', { crop: condition.crop, conditionKey: condition.key })
      }
    />
  );
}
