import { useOnline } from '../../api/online';
import { useMe } from '../../data/me';

/** Whether reserving and checking in can work now. The screen says why when they cannot. */
export function useMayTakePlace(): boolean {
  const online = useOnline();
  return useMe().data?.active === true && online;
}
