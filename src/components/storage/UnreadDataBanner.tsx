import { useAppSelector } from '../../hooks/useAppStore';
import { selectStorage } from '../../store/storage/storageSlice';
import { Banner } from '../Banner';
import { useShowToast } from '../Toast';
import { useRetryFlow } from './useRetryFlow';

const TOAST_MESSAGES = { opened: 'Your data is back', empty: 'There was no other data to read' };
const FAILURE_TITLES = {
  unreadable: 'It still can’t be read',
  newerVersion: 'Update Helpings to read it',
};

/** Offers "Try again" for as long as storage holds data that is not in the app. */
export function UnreadDataBanner() {
  const showToast = useShowToast();
  const { hasUnreadData } = useAppSelector(selectStorage);
  const { start, sheet, failure } = useRetryFlow(status =>
    showToast({ message: TOAST_MESSAGES[status] }),
  );
  if (!hasUnreadData) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        title={failure ? FAILURE_TITLES[failure] : 'This phone holds unopened data'}
        message="Exports include it. Only erasing everything deletes it."
        action={{ label: 'Try again', onPress: start }}
      />
      {sheet}
    </>
  );
}
