import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnboarded } from '../../store/profile/profileSlice';
import { retryRead, switchDataset, type RetryResult } from '../../store/storage/recoveryThunks';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ActionSheet } from './ActionSheet';
import { DataSummaryTiles } from './DataSummaryTiles';
import { useAsyncAction } from './useAsyncAction';

const SWITCH_FAILURE = {
  title: 'Could not switch',
  message: 'Nothing was changed. Try again in a moment.',
};

/** Retries the failed read, and asks before opening another dataset. The caller renders `sheet`. */
export function useRetryFlow(onFinished?: (status: 'opened' | 'empty') => void) {
  const dispatch = useAppDispatch();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [result, setResult] = useState<RetryResult | null>(null);

  const { run: start } = useAsyncAction(async () => {
    setResult(null);
    const retryResult = await dispatch(retryRead());
    setResult(retryResult);
    if (retryResult.status === 'opened' || retryResult.status === 'empty') {
      onFinished?.(retryResult.status);
    }
  });

  async function openFoundData(datasetId: string) {
    await dispatch(switchDataset(datasetId));
    setResult(null);
    onFinished?.('opened');
  }

  const sheet = result?.status === 'found' && (
    <ActionSheet
      title="Switch to this data?"
      action={{
        label: 'Switch',
        run: () => openFoundData(result.datasetId),
        failure: SWITCH_FAILURE,
      }}
      onClose={() => setResult(null)}
    >
      <AppText color="secondaryText">
        This phone holds another profile that can be read, with its own route and history.
      </AppText>
      <DataSummaryTiles summary={result.summary} />
      <Banner
        tone="neutral"
        title="Nothing is deleted"
        message={
          isOnboarded
            ? 'What you use now stays on this phone, and “Try again” brings it back.'
            : 'Your latest data still can’t be read, and stays on this phone.'
        }
      />
    </ActionSheet>
  );

  return { start, sheet, failure: result?.status === 'failed' ? result.failure : null };
}
