import type { PhaseType } from '../../domain/route/types';
import type { IconName } from '../Icon';

export const PHASE_APPEARANCE: Record<PhaseType, { label: string; icon: IconName }> = {
  bulk: { label: 'Bulk', icon: 'trending-up' },
  cut: { label: 'Cut', icon: 'trending-down' },
  maintain: { label: 'Maintain', icon: 'flag' },
};
