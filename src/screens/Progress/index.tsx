import type { ReactNode } from 'react';
import { TabPage } from '../../components/Pages';
import { Scroller } from '../../components/UI/Scroller';
import { creditProgress } from '../../domain/progress';
import { useDoc } from '../../hooks/useDoc';
import { CreditsCard } from './components/CreditsCard';
import { Planner } from './components/Planner';
import { Trend } from './components/Trend';

export function Progress(): ReactNode {
  return (
    <TabPage title="Progress" subtitle="Toward graduation">
      <Scroller>
        <CreditsCard {...creditProgress(useDoc())} />
        <Planner />
        <Trend />
      </Scroller>
    </TabPage>
  );
}
