import { useQuestions } from '../state/dialog';

interface Watcher {
  onclose: (() => void) | null;
  destroy: () => void;
}

/** In a browser on Android, Back cancels an open question and leaves the screen beneath it. */
export function closeQuestionsOnBack(): void {
  const { CloseWatcher } = window as { CloseWatcher?: new () => Watcher };
  if (!CloseWatcher) return;
  let watcher: Watcher | null = null;

  useQuestions.subscribe(({ waiting: [question] }, { waiting: [previous] }) => {
    if (question === previous) return;
    watcher?.destroy();
    watcher = null;
    if (!question) return;
    watcher = new CloseWatcher();
    watcher.onclose = () => question.answer('cancel');
  });

  // The dialog closes itself on Escape. Were the watcher to hear it too, two questions would go.
  document.addEventListener(
    'keydown',
    (event) => event.key === 'Escape' && watcher && event.preventDefault(),
    { capture: true },
  );
}
