import { useNavigation } from '@react-navigation/native';
import type { Occurrence } from '../../../domain/timetable/meetings';

/** Opens the class's course on the class's date. */
export function useOpenClass({ id, course, date }: Occurrence): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('CourseDetail', { courseId: course.id, meetingId: id, date });
}
