import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useDeletion } from './useDeletion';

const TILE_SIZE = 40;

/** The actions of one field. */
export function FieldSheet({ field, description, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { confirmAndDeleteField } = useDeletion();

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName, { fieldId: field.id });
  }

  function deleteField() {
    onClose();
    confirmAndDeleteField(field, { onChangeCrop: () => openRoute('FieldEditor') }).catch(showError);
  }

  const renderLink = (routeName, icon, title) => (
    <ListRow
      title={title}
      leading={<IconTile size={TILE_SIZE} icon={icon} />}
      onPress={() => openRoute(routeName)}
    />
  );

  return (
    <Sheet title={field.name} onClose={onClose}>
      <AppText variant="secondary">{description}</AppText>
      <Button icon="camera" label={t('farms.fieldSheet.scan')} onPress={() => openRoute('Scan')} />
      <View>
        {renderLink('History', 'time-outline', t('farms.fieldSheet.history'))}
        {renderLink('NoteForm', 'clipboard-outline', t('farms.fieldSheet.addNote'))}
        {renderLink('FieldEditor', 'create-outline', t('farms.fieldSheet.edit'))}
        <ListRow
          title={t('farms.deleteField.action')}
          titleColor={colors.danger}
          leading={<IconTile size={TILE_SIZE} icon="trash-outline" tone="danger" />}
          trailing={null}
          onPress={deleteField}
        />
      </View>
    </Sheet>
  );
}
