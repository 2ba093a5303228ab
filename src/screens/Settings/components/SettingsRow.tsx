import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Icon, type IconName } from '../../../components/UI/Icon';
import { Column, Row } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { radius, TOUCH } from '../../../constants/metrics';
import type { Tone } from '../../../constants/palettes';
import { usePalette } from '../../../hooks/usePalette';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
  /** Without it, the row only informs. */
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function SettingsRow({ icon, title, detail, tone = 'accent', ...tap }: Props): ReactNode {
  const palette = usePalette();
  const row = (
    <Row gap="md">
      <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
        <Icon name={icon} size={22} ink={tone} />
      </View>
      <Column grow gap="xs">
        <AppText kind="strong" ink={tone === 'bad' ? 'bad' : 'text'}>
          {title}
        </AppText>
        <AppText kind="small" ink="muted">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
  return tap.onPress ? <Tap {...tap}>{row}</Tap> : row;
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
