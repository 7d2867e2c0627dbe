import { useShowToast } from '../../components/Toast';
import type { LocalDate } from '../../domain/common/dates';
import { formatKcal } from '../../domain/common/formatNumber';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { AppThunk } from '../../store/createAppStore';
import { selectCurrentTargets } from '../../store/route/selectors';
import { deleteWeighIn, saveWeighIn, type WeighInEntry } from '../../store/weighIns/thunks';

/** Runs `change`, and returns the new kcal target if it differs from the old one. */
function trackKcalChange(change: AppThunk): AppThunk<number | null> {
  return (dispatch, getState) => {
    const previousKcal = selectCurrentTargets(getState()).kcal;
    dispatch(change);
    const { kcal } = selectCurrentTargets(getState());
    return kcal === previousKcal ? null : kcal;
  };
}

/** Both actions confirm with a toast, which names the kcal target if the action changed it. */
export function useWeighInActions() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();

  function applyChange(change: AppThunk, message: string) {
    const kcal = dispatch(trackKcalChange(change));
    haptics.play('success');
    showToast({
      message: kcal === null ? message : `${message}. Your target is now ${formatKcal(kcal)}.`,
    });
  }

  return {
    saveEntry: (entry: WeighInEntry, originalDate?: LocalDate) =>
      applyChange(saveWeighIn(entry, originalDate), 'Weigh-in saved'),
    deleteEntry: (date: LocalDate) => applyChange(deleteWeighIn(date), 'Weigh-in deleted'),
  };
}
