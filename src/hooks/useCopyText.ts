import { useShowToast } from '../components/Toast';
import { useServices } from './useServices';

/** Returns a function that copies `text`, reports the outcome, and resolves to true on success. */
export function useCopyText(): (text: string, successMessage: string) => Promise<boolean> {
  const { clipboard, haptics } = useServices();
  const showToast = useShowToast();
  return async (text, successMessage) => {
    try {
      await clipboard.setString(text);
    } catch {
      showToast({ message: 'Could not copy. Try again.' });
      return false;
    }
    haptics.play('success');
    showToast({ message: successMessage });
    return true;
  };
}
