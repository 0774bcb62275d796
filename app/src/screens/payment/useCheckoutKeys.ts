import {useKeys} from '../../hooks/useKeys';

/** The keys rest while a sheet is open, so that nothing is paid behind it. */
export function useCheckoutKeys(actions: Partial<Record<string, () => unknown>>): void {
  useKeys(({key, inDialog}) => {
    const action = inDialog ? undefined : actions[key];
    void action?.();
    return action !== undefined;
  });
}
