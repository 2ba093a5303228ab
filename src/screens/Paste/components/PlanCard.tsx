import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type Ink } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Column } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { space, TOUCH } from '../../../constants/metrics';
import type { PlanSection } from '../../../domain/importing/planText';

interface FoldProps {
  title: string;
  ink?: Ink;
  startsOpen?: boolean;
  testID?: string;
  /** Drawn only while it is open. */
  children: () => ReactNode;
}

/** A line of a card that opens to its details. */
export function Fold({
  title,
  ink = 'text',
  startsOpen = false,
  testID,
  children,
}: FoldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View testID={testID}>
      <Tap
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.row}
      >
        <AppText ink={ink} style={styles.title}>
          {title}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} ink={ink} />
      </Tap>
      {isOpen && <Column style={styles.details}>{children()}</Column>}
    </View>
  );
}

interface Props {
  sections: readonly PlanSection[];
  /** The lines that weren't used. */
  children: ReactNode;
}

export function PlanCard({ sections, children }: Props): ReactNode {
  return (
    <Section title="What will change" icon="git-compare-outline">
      <Card testID="paste-plan" style={styles.card}>
        {sections.length === 0 && (
          <AppText style={styles.nothing}>Nothing. Your record has all of this already.</AppText>
        )}
        {sections.map(({ key, title, lines, takesAway }) => (
          <Fold key={key} title={title} ink={takesAway ? 'caution' : 'text'}>
            {() =>
              lines().map((line, at) => (
                <AppText key={at} kind="small" ink="muted">
                  {line}
                </AppText>
              ))
            }
          </Fold>
        ))}
        {children}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  details: { paddingBottom: space.sm },
  nothing: { paddingVertical: space.sm },
});
