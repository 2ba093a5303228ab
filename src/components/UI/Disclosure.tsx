import { useState, type ReactNode } from 'react';
import { radius, space, TOUCH } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';

interface Props {
  label: string;
  /** The present value, which is all that shows while the row is closed. */
  summary: string;
  /** Keeps the row open, as when a field inside it has an error. */
  isHeldOpen?: boolean;
  startsOpen?: boolean;
  children: ReactNode;
}

/** One row that opens to what only some students need. */
export function Disclosure({
  label,
  summary,
  isHeldOpen,
  startsOpen = false,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const [isOpened, setIsOpened] = useState(startsOpen);
  // It stays open once the error is mended, so that the field doesn't vanish in mid-word.
  if (isHeldOpen && !isOpened) setIsOpened(true);
  return (
    <>
      <Tap
        aria-label={`${label}: ${summary}`}
        aria-expanded={isOpened}
        onPress={() => setIsOpened(!isOpened)}
        style={styles.row}
      >
        <Row grow wrap spread>
          <AppText kind="strong">{label}</AppText>
          <AppText kind="small" ink="muted">
            {summary}
          </AppText>
        </Row>
        <Icon name={isOpened ? 'chevron-up' : 'chevron-down'} size={16} />
      </Tap>
      {isOpened && children}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: TOUCH + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
