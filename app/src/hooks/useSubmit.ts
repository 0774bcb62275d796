import {useCallback} from 'react';
import {showFailure} from '../components/notices';
import {useDevice} from '../context/DeviceContext';
import {useTill} from '../context/TillContext';
import type {Submission} from '../sync/deviceStore';

/** Resolves true once the operations are stored. Otherwise it shows why not, and resolves false. */
export function useSubmit(): (submission: Submission) => Promise<boolean> {
  const {store, loop} = useDevice();
  const authorId = useTill().staff.id;
  return useCallback(
    async submission => {
      try {
        await store.submit(authorId, submission);
      } catch (error) {
        showFailure(error);
        return false;
      }
      void loop.sync();
      return true;
    },
    [store, loop, authorId],
  );
}
