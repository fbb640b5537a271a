import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors, spacing } from '../../constants/theme';
import { useUserStore } from '../../hooks/useUserStore';
import { getBoundaryDraftName, listBoundaryDrafts } from '../../store/selectors/boundaryDrafts';

/** A card for each field whose mapping was interrupted. It reopens the editor on the draft. */
export function FieldDraftCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useUserStore((state) => state.drafts);

  return listBoundaryDrafts(drafts).map(({ target, points, values }) => (
    <Card
      key={getBoundaryDraftName(target)}
      onPress={() => navigation.navigate('FieldEditor', target)}
      style={styles.card}
    >
      <ListRow
        leading={<IconTile icon="footsteps" tone="success" />}
        title={t('farms.draft.title')}
        subtitle={[values.name.trim(), t('fields.pointCount', { count: points.length })]
          .filter(Boolean)
          .join(' · ')}
        trailing={<Icon name="chevron-forward" color={colors.primary} />}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
});
