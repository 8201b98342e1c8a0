import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/context/ThemeContext';

const TAB_ICONS = { Home: 'home', Goals: 'flag', Cook: 'restaurant', Group: 'people' };

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, routeIndex) => {
        const isSelected = routeIndex === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, { backgroundColor: isSelected ? colors.brand : colors.background }]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={isSelected ? 'onBrand' : 'textMuted'}
              />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 12, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  pill: { width: 58, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
});
