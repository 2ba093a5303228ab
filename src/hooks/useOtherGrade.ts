import { useNavigation } from '@react-navigation/native';
import { gradeMark, type Mark } from '../domain/document/marks';

/** Takes a grade that is picked in the grading rules back to the course editor that opened them. */

let pickedLetter: string | undefined;

export function handOverGrade(letter: string | undefined): void {
  pickedLetter = letter;
}

export function useOtherGrade(onPicked: (mark: Mark) => void): () => void {
  const navigation = useNavigation();
  return () => {
    handOverGrade(undefined);
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      if (pickedLetter) onPicked(gradeMark(pickedLetter));
    });
    navigation.navigate('ScaleEditor', { startsFromCurrent: true, forDraft: true });
  };
}
