import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radius, shadows, spacing } from '../constants/theme';

const ICONS = { Farms: 'map', History: 'time', Notes: 'clipboard', Settings: 'settings' };
const SCAN_BUTTON_SIZE = 56;

/** The five tabs, with Scan as a raised button in the centre. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function renderTab(route, index) {
    const isSelected = index === state.index;
    const color = isSelected ? colors.primary : colors.textSecondary;
    const label = t(`common.tabs.${route.name.toLowerCase()}`);

    function selectTab() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        {route.name === 'Scan' ? (
          <View style={styles.scanButton}>
            <Icon name="scan" size={28} color={colors.onDark} />
          </View>
        ) : (
          <Icon name={ICONS[route.name] + (isSelected ? '' : '-outline')} size={24} color={color} />
        )}
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.sm,
  },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  label: { flexShrink: 0, fontWeight: '700' },
});
