/** The three kinds of screen: a tab, a screen opened over the tabs, and an editor. */
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Button, IconButton } from './UI/Button';
import { RefusalsContext } from './UI/Labelled';
import { Screen, type ScreenProps } from './UI/Screen';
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

export function TabPage({
  action,
  children,
  ...props
}: Omit<ScreenProps, 'left' | 'right'> & { action?: ReactNode }): ReactNode {
  return (
    <Screen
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
    </Screen>
  );
}

export function StackPage({ children, ...props }: Omit<ScreenProps, 'left'>): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      {...props}
      left={<IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
    >
      {children}
      <UndoBar />
    </Screen>
  );
}

interface EditorProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  refusals: number;
  onSave: () => void;
  besideSave?: ReactNode;
}

export function EditorPage({
  refusals,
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
    <StackPage {...header} footer={footer}>
      <RefusalsContext value={refusals}>
        <Scroller>{children}</Scroller>
      </RefusalsContext>
    </StackPage>
  );
}

/** Stands in for a screen whose record no longer exists, and leaves it. */
export function Gone(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
