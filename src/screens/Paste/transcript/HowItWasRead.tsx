import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Tap } from '../../../components/UI/Tap';
import { radius, space, TOUCH } from '../../../constants/metrics';
import { type Role, ROLES } from '../../../domain/reading/roles';
import type { ExampleValue } from '../../../domain/reading/transcript';
import { cut, displayText } from '../../../domain/values/userText';
import { paletteStyles } from '../../../hooks/usePalette';

const ROLE_NAMES: Record<(typeof ROLES)[number], string> = {
  code: 'Code',
  title: 'Title',
  grade: 'Grade',
  credits: 'Credits',
  value: "Grade's value",
  points: 'Quality points',
  term: 'Term',
  unused: 'Not used',
};
const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));
const SAVED_ROLES: readonly Role[] = ['code', 'title', 'grade', 'credits', 'term', 'year'];

const shownRole = (role: Role): (typeof ROLES)[number] =>
  role === 'year' ? 'term' : (ROLES.find((other) => other === role) ?? 'unused');

interface Props {
  example: readonly ExampleValue[];
  onChoose: (columnId: string, role: Role) => void;
}

/** One row of the text, with what each of its values was taken for. */
export const HowItWasRead = memo(function HowItWasRead({ example, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const [openId, setOpenId] = useState<string>();
  const open = example.find(({ columnId }) => columnId === openId);
  if (example.length === 0) return null;
  return (
    <Section title="How it was read" icon="scan-outline">
      <Card testID="paste-reading">
        <View style={styles.values}>
          {example.map(({ columnId, text, role }) => {
            const isSaved = SAVED_ROLES.includes(role);
            const name = ROLE_NAMES[shownRole(role)];
            return (
              <Tap
                key={columnId}
                aria-label={`${displayText(text)}: ${name}`}
                aria-expanded={columnId === openId}
                onPress={() => setOpenId(columnId === openId ? undefined : columnId)}
                style={styles.value}
              >
                <View
                  style={[styles.box, isSaved && styles.saved, columnId === openId && styles.open]}
                >
                  <AppText kind="label" ink={isSaved ? 'accent' : 'muted'} centered>
                    {displayText(cut(text, 24))}
                  </AppText>
                </View>
                <AppText kind="tiny" ink="muted" centered>
                  {name}
                </AppText>
              </Tap>
            );
          })}
        </View>
        {open ? (
          <Chips
            label={`In every row, the value like "${displayText(cut(open.text, 24))}" is`}
            options={OPTIONS}
            chosen={[shownRole(open.role)]}
            onPress={(role) => {
              setOpenId(undefined);
              onChoose(open.columnId, role);
            }}
          />
        ) : (
          <AppText kind="small" ink="muted">
            Tap a value to change it for every row.
          </AppText>
        )}
      </Card>
    </Section>
  );
});

const useStyles = paletteStyles((palette) => ({
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  value: { maxWidth: '100%', gap: 2 },
  box: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
  },
  saved: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  open: { borderWidth: 2, paddingHorizontal: space.sm - 1, borderColor: palette.text },
}));
