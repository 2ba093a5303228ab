import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ColorBar } from '../../../components/ColorBar';
import { AppText } from '../../../components/UI/AppText';
import { Column, Row } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { space, TOUCH } from '../../../constants/metrics';
import type { Occurrence } from '../../../domain/timetable/meetings';
import { useOpenClass } from './useOpenClass';

interface Props {
  meeting: Occurrence;
  details: readonly (string | null)[];
  status: string;
  isQuiet?: boolean;
  testID?: string;
}

/** A class in two lines, for a card that holds several. */
export function BriefRow({ meeting, details, status, isQuiet, testID }: Props): ReactNode {
  const open = useOpenClass(meeting);
  return (
    <Tap testID={testID} style={styles.row} onPress={open}>
      <View style={[styles.bar, isQuiet && styles.faded]}>
        <ColorBar color={meeting.course.color} />
      </View>
      <Column grow gap="xs">
        <Row wrap spread>
          <AppText kind="label" ink={isQuiet ? 'muted' : 'text'}>
            {[meeting.code, meeting.label, meeting.isMoved && 'Moved'].filter(Boolean).join(' · ')}
          </AppText>
          <AppText kind="tiny" ink="muted">
            {status}
          </AppText>
        </Row>
        <AppText kind="small" ink="muted">
          {details.filter(Boolean).map((detail, index) => (
            <Fragment key={index}>
              {index > 0 && ' · '}
              <Text>{detail}</Text>
            </Fragment>
          ))}
        </AppText>
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH },
  bar: { flexDirection: 'row', alignSelf: 'stretch' },
  faded: { opacity: 0.45 },
});
