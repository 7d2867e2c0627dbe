import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onResume` whenever the app returns to the foreground. */
export function useAppResume(onResume: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        onResume();
      }
    });
    return () => subscription.remove();
  }, [onResume]);
}
