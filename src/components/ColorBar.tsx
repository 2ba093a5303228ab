import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../constants/metrics';
import type { Color } from '../types/document';

export function ColorBar({ color }: { color: Color }): ReactNode {
  return <View testID="color-bar" style={[styles.bar, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', width: 5, borderRadius: radius.pill },
});
