/** The three kinds of screen: a tab, a screen opened over the tabs, and an editor. */
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Button, IconButton } from './UI/Button';
import { FailedSubmitsContext } from './UI/Labelled';
import { ScreenLayout, type ScreenLayoutProps } from './UI/ScreenLayout';
import { Scroller } from './UI/Scroller';
import { UndoBar } from './UndoBar';

function SettingsButton(): ReactNode {
  const navigation = useNavigation();
  // Every visited tab stays mounted, and the ID has to name the one on show.
  const testID = useIsFocused() ? 'open-settings' : undefined;
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      testID={testID}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export function TabScreen({
  action,
  children,
  ...props
}: Omit<ScreenLayoutProps, 'left' | 'right'> & { action?: ReactNode }): ReactNode {
  return (
    <ScreenLayout
      {...props}
      right={
        <>
          {action}
          <SettingsButton />
        </>
      }
    >
      {children}
      <UndoBar />
    </ScreenLayout>
  );
}

export function DetailScreen({ children, ...props }: Omit<ScreenLayoutProps, 'left'>): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      {...props}
      left={<IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
    >
      {children}
      {/* Above a form's buttons, an older Undo would seem to be about the form. */}
      <UndoBar onlyNewOffers={props.footer !== undefined} />
    </ScreenLayout>
  );
}

interface EditorProps extends Pick<ScreenLayoutProps, 'title' | 'subtitle' | 'children'> {
  failedSubmits: number;
  onSave: () => void;
  besideSave?: ReactNode;
}

export function EditorScreen({
  failedSubmits,
  onSave,
  besideSave,
  children,
  ...header
}: EditorProps): ReactNode {
  const footer = (
    <>
      {besideSave}
      <Button inRow label="Save" testID="save" onPress={onSave} />
    </>
  );
  return (
    <DetailScreen {...header} footer={footer}>
      <FailedSubmitsContext value={failedSubmits}>
        <Scroller>{children}</Scroller>
      </FailedSubmitsContext>
    </DetailScreen>
  );
}

/** Stands in for a screen whose record no longer exists, and leaves it. */
export function MissingRecord(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
