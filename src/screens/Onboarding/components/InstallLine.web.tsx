import type { ReactNode } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { IconButton } from '../../../components/UI/Button';
import { Column, Row } from '../../../components/UI/Stack';
import { radius, space } from '../../../constants/metrics';
import { paletteStyles } from '../../../hooks/usePalette';
import { dismissInstallLine, INSTALL_STEPS, useInstall } from '../../../state/install';

export function InstallLine(): ReactNode {
  const styles = useStyles();
  const { isInstalled, isLineDismissed } = useInstall();
  if (isInstalled || isLineDismissed) return null;
  return (
    <Row testID="install-line" style={styles.line}>
      <Column grow>
        <AppText kind="small">
          Install this first, as a browser can clear what you type: {INSTALL_STEPS}.
        </AppText>
      </Column>
      <IconButton label="Dismiss" icon="close" onPress={dismissInstallLine} />
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
}));
