import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';
import { GpaCard } from '../../components/GpaCard';
import { TabPage } from '../../components/Pages';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { List } from '../../components/UI/List';
import { Column } from '../../components/UI/Stack';
import { termRecords, type TermRecord } from '../../domain/history';
import { tally } from '../../domain/tally';
import { useDoc } from '../../hooks/useDoc';
import { SemesterCard } from './components/SemesterCard';

const renderTerm: ListRenderItem<TermRecord> = ({ item }) => (
  <SemesterCard semester={item.semester} {...item.sum} />
);

export function Grades(): ReactNode {
  const navigation = useNavigation();
  const { semesters, courses, settings } = useDoc();
  const { scale } = settings;
  const terms = useMemo(
    () => termRecords(semesters, courses, scale).reverse(),
    [semesters, courses, scale],
  );
  const add = (
    <Button
      look={terms.length > 0 ? 'add' : 'main'}
      label="Add semester"
      testID="add-semester"
      onPress={() => navigation.navigate('SemesterEditor')}
    />
  );
  return (
    <TabPage title="Grades" subtitle={`${scale} scale`}>
      <List
        data={terms}
        keyExtractor={({ semester }) => semester.id}
        renderItem={renderTerm}

        ListHeaderComponent={
          <Column gap="md">
            <GpaCard
              label="Cumulative GPA"
              sum={tally(courses, scale, 'cumulative')}
              gpaTestID="cumulative-gpa"
              earnedTestID="earned-credits"
            />
            {terms.length > 0 && add}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="school-outline"
            title="Add your first semester"
            message="Past or present, in any order."
          >
            {add}
          </EmptyState>
        }
      />
    </TabPage>
  );
}
