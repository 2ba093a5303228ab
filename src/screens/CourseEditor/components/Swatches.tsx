import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/UI/Icon';
import { Labelled } from '../../../components/UI/Labelled';
import { Row } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { radius, space, TOUCH } from '../../../constants/metrics';
import { inkOn, SWATCHES } from '../../../domain/document/swatches';
import { paletteStyles } from '../../../hooks/usePalette';
import type { Color } from '../../../types/document';

interface Props {
  color: Color;
  onChoose: (color: Color) => void;
}

export const Swatches = memo(function Swatches({ color, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const chosen = SWATCHES.find((swatch) => swatch.color === color.toLowerCase());
  // An imported course can have a colour of its own.
  const swatches = chosen ? SWATCHES : [...SWATCHES, { name: 'Imported colour', color }];
  return (
    <Labelled label="Colour">
      <Row wrap role="radiogroup" aria-label="Colour" style={styles.group}>
        {swatches.map((swatch) => {
          const checked = swatch.color === (chosen?.color ?? color);
          return (
            <Tap
              key={swatch.name}
              role="radio"
              aria-checked={checked}
              aria-label={swatch.name}
              onPress={() => onChoose(swatch.color)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.swatch,
                  checked && styles.checked,
                  { backgroundColor: swatch.color },
                ]}
              >
                {checked && <Icon name="checkmark" size={22} color={inkOn(swatch.color)} />}
              </View>
            </Tap>
          );
        })}
      </Row>
    </Labelled>
  );
});

const useStyles = paletteStyles((palette) => ({
  group: { columnGap: 0, rowGap: space.xs },
  // Six to a row on any phone.
  cell: { width: '16.66%', alignItems: 'center' },
  swatch: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.ground,
  },
  checked: { borderColor: palette.text },
}));
