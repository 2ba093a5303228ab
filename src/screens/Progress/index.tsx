import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ScreenKinds';
import { Scroller } from '../../components/UI/Scroller';
import { creditProgress } from '../../domain/grades/progress';
import { useDoc } from '../../hooks/useDoc';
import { CreditsCard } from './components/CreditsCard';
import { Planner } from './components/Planner';
import { Trend } from './components/Trend';

export function Progress(): ReactNode {
  return (
    <TabScreen title="Progress" subtitle="Toward graduation">
      <Scroller>
        <CreditsCard {...creditProgress(useDoc())} />
        <Planner />
        <Trend />
      </Scroller>
    </TabScreen>
  );
}
