import { useEffect, useState } from 'react';
import { useToast } from '../../components/kit/Toast';
import { useGo } from '../../navigation/useGo';

/** Closes a form once its change is kept. `done` comes first, so that the form can lift its LeaveGuard. */
export function useCloseAfter() {
  const go = useGo();
  const toast = useToast();
  const [done, setDone] = useState(false);
  useEffect(() => {
    if (done) go.back();
  }, [done, go]);

  async function closeAfter(change: Promise<boolean>, message: string) {
    if (!(await change)) return;
    setDone(true);
    toast.show(message);
  }
  return { done, closeAfter };
}
