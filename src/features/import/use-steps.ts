import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** A stack of steps inside one screen. Back, by button or gesture, returns to the previous step. */
export function useSteps<Step>(firstStep: Step) {
  const navigation = useNavigation();
  const [steps, setSteps] = useState([firstStep]);

  usePreventRemove(steps.length > 1, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setSteps(steps.slice(0, -1));
    else navigation.dispatch(action);
  });

  return {
    step: steps.at(-1) ?? firstStep,
    pushStep: (step: Step) => setSteps((previousSteps) => [...previousSteps, step]),
    resetSteps: (step: Step) => setSteps([step]),
  };
}
