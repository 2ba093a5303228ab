import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { GpaCard } from '../../components/GpaCard';
import { TabScreen } from '../../components/ScreenKinds';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { List } from '../../components/UI/List';
import { Row } from '../../components/UI/Stack';
import { hasContents } from '../../domain/document/contentsText';
import { cumulativeTotals, earlierTotals, semestersWithTotals } from '../../domain/grades/totals';
import { rulesOf } from '../../domain/scales/rules';
import { currentSemester } from '../../domain/document/lookups';
import { useToday } from '../../state/clock';
import { useDoc } from '../../hooks/useDoc';
import { SemesterCard } from './components/SemesterCard';
import { SummaryCard } from './components/SummaryCard';
import { UnsettledRepeat } from './components/UnsettledRepeat';

export function Grades(): ReactNode {
  const navigation = useNavigation();
  const doc = useDoc();
  const semesters = useMemo(() => semestersWithTotals(doc).reverse(), [doc]);
  const currentId = currentSemester(doc, useToday())?.id;
  const { name: scaleName } = rulesOf(doc.settings);
  const editEarlier = (): void => navigation.navigate('EarlierEditor');
  const waysToAdd = (
    <Row wrap>
      <Button
        inRow
        look={semesters.length > 0 ? 'add' : 'main'}
        label="Add semester"
        testID="add-semester"
        onPress={() => navigation.navigate('SemesterEditor')}
      />
      <Button
        inRow
        look="plain"
        label="Paste a transcript"
        testID="open-paste"
        onPress={() => navigation.navigate('Paste')}
      />
    </Row>
  );

  return (
    <TabScreen
      title="Grades"
      subtitle={doc.settings.scale === 'own' ? `Your ${scaleName}` : scaleName}
    >
      <List
        items={semesters}
        keyOf={({ semester }) => semester.id}
        renderRow={({ semester, totals }) => (
          <SemesterCard semester={semester} isCurrent={semester.id === currentId} {...totals} />
        )}
        header={
          <>
            <GpaCard
              label="Cumulative GPA"
              totals={cumulativeTotals(doc)}
              gpaTestID="cumulative-gpa"
              earnedTestID="earned-credits"
            />
            <UnsettledRepeat doc={doc} />
            {hasContents(doc) ? (
              waysToAdd
            ) : (
              <EmptyState
                icon="school-outline"
                title="Add your first semester"
                message="Past or present, in any order."
              >
                {waysToAdd}
              </EmptyState>
            )}
          </>
        }
        footer={
          doc.settings.earlier ? (
            <SummaryCard
              name="Earlier credits"
              totals={earlierTotals(doc)}
              testID="earlier-card"
              figureID="earlier"
              onPress={editEarlier}
            />
          ) : (
            <Button look="plain" label="Add earlier credits or a GPA" onPress={editEarlier} />
          )
        }
      />
    </TabScreen>
  );
}
