import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { Scroller } from '../../components/UI/Scroller';
import { exportEverything } from '../../state/rescue';

/** Stands in for the whole navigator after a render error. The document is untouched by one. */
export function Crash({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <ScreenLayout title="Something went wrong">
      <Scroller>
        <EmptyState
          icon="bandage-outline"
          title="That screen couldn't be shown"
          message="Your grades and classes are still here."
        >
          <Button label="Try again" onPress={onRetry} />
          <Button
            look="plain"
            icon="share-outline"
            label="Export backup"
            onPress={exportEverything}
          />
        </EmptyState>
      </Scroller>
    </ScreenLayout>
  );
}
