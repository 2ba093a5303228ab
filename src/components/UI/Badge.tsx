import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { announce } from '../../utils/announce';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
      <AppText kind="tiny" ink={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** A line of small text after an icon. */
export function Note({
  icon,
  ink = 'muted',
  children,
  testID,
}: {
  icon: IconName;
  ink?: Tone;
  children: string;
  testID?: string;
}): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} ink={ink} />
      <AppText kind="small" ink={ink} style={styles.note} testID={testID}>
        {children}
      </AppText>
    </Row>
  );
}

/** Something that is allowed, and probably a slip. */
export function Warning({ children }: { children: string }): ReactNode {
  useEffect(() => announce(children), [children]);
  return (
    <Note icon="information-circle" ink="caution">
      {children}
    </Note>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { fontWeight: '600' },
  note: { flex: 1 },
});
