import {useMutation} from '@tanstack/react-query';
import {showProblem} from '../utils/toasts';

/** The `busy` and `onPress` of a button that acts without a form. A failure becomes a toast. */
export const useAction = (action: () => Promise<unknown>) => {
  const {isPending, mutate} = useMutation({
    mutationFn: () => action(),
    onError: showProblem,
    networkMode: 'always',
    gcTime: 0,
  });
  return {busy: isPending, onPress: () => mutate()};
};
