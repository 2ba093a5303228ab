import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ScreenKinds';
import { Scroller } from '../../components/UI/Scroller';
import { creditProgress } from '../../domain/grades/progress';
import { useDoc } from '../../hooks/useDoc';
import { useDocState } from '../../state/document';
import { CreditsCard } from './components/CreditsCard';
import { Planner } from './components/Planner';
import { Trend } from './components/Trend';

export function Progress(): ReactNode {
  const doc = useDoc();
  // Credits typed for one document mean nothing for another, so an import starts the planner afresh.
  const timesReplaced = useDocState((state) => state.timesReplaced);
  return (
    <TabScreen title="Progress" subtitle="Toward graduation">
      <Scroller>
        <CreditsCard {...creditProgress(doc)} />
        <Planner key={timesReplaced} />
        <Trend doc={doc} />
      </Scroller>
    </TabScreen>
  );
}
