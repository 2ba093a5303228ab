import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from './UI/Button';

interface Props {
  semesterId?: string;
  inRow?: boolean;
  /** For an editor that the import makes needless. */
  replacesScreen?: boolean;
}

export function ImportTimetableButton({
  semesterId,
  inRow,

  replacesScreen,
}: Props): ReactNode {
  const navigation = useNavigation();
  const open = replacesScreen ? StackActions.replace : StackActions.push;
  return (
    <Button
      look="plain"
      inRow={inRow}
      icon="clipboard-outline"
      label="Import timetable"
      testID={useIsFocused() ? 'import-timetable' : undefined}
      onPress={() => navigation.dispatch(open('Paste', { forTimetable: true, semesterId }))}
    />
  );
}
