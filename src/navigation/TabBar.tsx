import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/UI/AppText';
import { shieldLastTap } from '../components/UI/doubleTap';
import { Icon } from '../components/UI/Icon';
import { Tap } from '../components/UI/Tap';
import { radius, space } from '../constants/metrics';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { paletteStyles } from '../hooks/usePalette';
import type { TabRoutes } from '../types/routes';

const ICONS = {
  Today: ['sunny', 'sunny-outline'],
  Schedule: ['calendar', 'calendar-outline'],
  Grades: ['school', 'school-outline'],
  Progress: ['stats-chart', 'stats-chart-outline'],
} as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: string;
  active: boolean;
}

const TabButton = memo(function TabButton({ name, active, navigation }: TabProps): ReactNode {
  const styles = useStyles();
  const [filled, outline] = ICONS[name as keyof TabRoutes];
  const ink = active ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={active}
      aria-label={name}
      testID={`tab-${name.toLowerCase()}`}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, active && styles.active]}
    >
      <Icon name={active ? filled : outline} size={22} ink={ink} />
      <AppText
        kind="tiny"
        ink={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={styles.label}
      >
        {name}
      </AppText>
    </Tap>
  );
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  // A tab that has been visited comes back without any control being mounted.
  useLayoutEffect(shieldLastTap, [state.index]);
  if (useKeyboardShown()) return null;
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton key={key} name={name} active={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.ground,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.ground,
  },
  active: { borderColor: palette.accent },
  label: { fontWeight: '600' },
}));
