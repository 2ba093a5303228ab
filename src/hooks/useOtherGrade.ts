import { useNavigation } from '@react-navigation/native';
import { gradeMark, type Mark } from '../domain/document/marks';
import { findGrade, rulesOf } from '../domain/scales/rules';
import { currentDoc } from '../state/document';

/** Opens the grading rules over this screen. If one grade is added there, `onAdded` gets it on return. */
export function useOtherGrade(onAdded: (mark: Mark) => void): () => void {
  const navigation = useNavigation();
  return () => {
    const before = rulesOf(currentDoc().settings);
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      const [added, ...more] = rulesOf(currentDoc().settings).grades.filter(
        ({ letter }) => !findGrade(before, letter),
      );
      if (added && more.length === 0) onAdded(gradeMark(added.letter));
    });
    navigation.navigate('ScaleEditor', { startsFromCurrent: true });
  };
}
