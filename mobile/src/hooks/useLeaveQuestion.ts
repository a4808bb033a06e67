import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback, type Question } from './useFeedback';

/** While `isAtRisk`, the screen is left only once the user has agreed to the question. */
export function useLeaveQuestion(isAtRisk: boolean, question: Question): void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  usePreventRemove(isAtRisk, ({ data }) => {
    void confirm({ ...question, destructive: true }).then(
      (leave) => leave && navigation.dispatch(data.action),
    );
  });
}
