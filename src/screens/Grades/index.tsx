import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { GpaCard } from '../../components/GpaCard';
import { TabScreen } from '../../components/ScreenKinds';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { List } from '../../components/UI/List';
import { cumulativeTotals, semestersWithTotals } from '../../domain/grades/totals';
import { useDoc } from '../../hooks/useDoc';
import { SemesterCard } from './components/SemesterCard';

export function Grades(): ReactNode {
  const navigation = useNavigation();
  const doc = useDoc();
  const semesters = useMemo(() => semestersWithTotals(doc).reverse(), [doc]);
  const add = (
    <Button
      look={semesters.length > 0 ? 'add' : 'main'}
      label="Add semester"
      testID="add-semester"
      onPress={() => navigation.navigate('SemesterEditor')}
    />
  );
  return (
    <TabScreen title="Grades" subtitle={`${doc.settings.scale} scale`}>
      <List
        items={semesters}
        keyOf={({ semester }) => semester.id}
        renderRow={({ semester, totals }) => <SemesterCard semester={semester} {...totals} />}
        header={
          <>
            <GpaCard
              label="Cumulative GPA"
              totals={cumulativeTotals(doc)}
              gpaTestID="cumulative-gpa"
              earnedTestID="earned-credits"
            />
            {semesters.length > 0 ? (
              add
            ) : (
              <EmptyState
                icon="school-outline"
                title="Add your first semester"
                message="Past or present, in any order."
              >
                {add}
              </EmptyState>
            )}
          </>
        }
      />
    </TabScreen>
  );
}
