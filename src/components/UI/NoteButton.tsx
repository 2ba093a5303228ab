import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
  testID?: string;
}

/** A tinted note that leads to where its matter is settled. */
export function NoteButton({ icon, tone, title, detail, ...tap }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Tap {...tap} style={[styles.row, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={icon} ink={tone} />
      <View style={styles.words}>
        <AppText kind="label" ink={tone}>
          {title}
        </AppText>
        <AppText kind="small">{detail}</AppText>
      </View>
      <Icon name="chevron-forward" size={16} ink={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
