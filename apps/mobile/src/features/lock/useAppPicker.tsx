import { useAsked } from '@/components/useAsked';
import { useTask } from '@/components/useTask';
import { appIdsOf, shield, type InstalledApp } from '@/lib/shield';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeLocks, enforceLocks } from './actions';
import { AppChooser } from './AppChooser';
import { selectLockConfig } from './selectors';

/** `pick` opens the picker and saves the choice. Render `chooser` on the same screen. */
export function useAppPicker(onPicked?: () => void) {
  const dispatch = useAppDispatch();
  const { selection } = useAppSelector(selectLockConfig);
  const [pending, choose] = useAsked<InstalledApp[], string[] | null>();
  const [run] = useTask();
  const pick = () =>
    run(async () => {
      const picked = await shield.pickApps(selection, choose);
      if (!picked) return;
      await dispatch(changeLocks({ selection: picked }));
      await dispatch(enforceLocks());
      onPicked?.();
    });
  const chooser = pending && (
    <AppChooser apps={pending.request} initial={appIdsOf(selection?.token)} onDone={pending.answer} />
  );
  return { pick, chooser };
}
