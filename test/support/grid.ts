import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { clockMinutes } from '../../src/domain/timetable/timeText';
import { wait } from './app';

export const styleOf = (id) => StyleSheet.flatten(screen.getByTestId(id).props.style);

/** Taps free time at "HH:mm", on a grid of the usual 07:00 to 22:00. */
export async function tapSlot(weekday, time) {
  const column = screen.getByTestId(`free-time-${weekday}`, { includeHiddenElements: true });
  const locationY = (styleOf('grid-hours').height * (clockMinutes(time) - 7 * 60)) / (15 * 60);
  fireEvent(column, 'pressIn', { nativeEvent: { locationY } });
  fireEvent.press(column);
  await wait();
}
