import { StyleSheet, View } from 'react-native';
import {
  BubbleGlyph,
  CalendarGlyph,
  CardsGlyph,
  PersonGlyph,
  WaveGlyph,
} from '../assets/glyphs';
import { CountBadge, Text, Touchable } from '../components/common';
import { palette, radii, shadows, spacing } from '../constants/theme';

const TAB_GLYPHS = {
  Discover: CardsGlyph,
  Cheers: WaveGlyph,
  Chats: BubbleGlyph,
  Events: CalendarGlyph,
  Me: PersonGlyph,
};

const useNoBadge = () => 0;

const TabButton = ({ tab, isSelected, onPress }) => {
  const { name, useBadgeCount = useNoBadge } = tab;
  const badgeCount = useBadgeCount();
  const Glyph = TAB_GLYPHS[name];

  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.indicator, isSelected && styles.selectedIndicator]}
      />
      <Glyph
        size={26}
        color={isSelected ? palette.accent : palette.outlineStrong}
      />
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'accentStrong' : 'inkFaint'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
      >
        {name}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

export const TabBar = ({ tabs, state, navigation, insets }) => {
  const handlePress = route => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          onPress={() => handlePress(route)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.page,
    ...shadows.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 30,
    height: 3.5,
    marginBottom: 6,
    borderRadius: radii.full,
  },
  selectedIndicator: { backgroundColor: palette.accent },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    borderWidth: 2,
    borderColor: palette.page,
  },
});
