import type { ReactNode } from 'react';
import { TabPage } from '../../components/Pages';
import { Scroller } from '../../components/UI/Scroller';
import { CreditsCard } from './components/CreditsCard';
import { Planner } from './components/Planner';
import { Trend } from './components/Trend';

export function Progress(): ReactNode {
  return (
    <TabPage title="Progress" subtitle="Toward graduation">
      <Scroller>
        <CreditsCard />
        <Planner />
        <Trend />
      </Scroller>
    </TabPage>
  );
}
