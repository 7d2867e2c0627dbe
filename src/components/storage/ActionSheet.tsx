import type { ReactNode } from 'react';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { useAsyncAction } from './useAsyncAction';

interface ActionSheetProps {
  title: string;
  action: {
    label: string;
    run: () => Promise<unknown>;
    isDestructive?: boolean;
    isDisabled?: boolean;
    /** Shown if `run` rejects. */
    failure?: { title: string; message: string };
  };
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with Cancel and one asynchronous action. It cannot be closed while the action runs. */
export function ActionSheet({ title, action, onClose, children }: ActionSheetProps) {
  const { run, isRunning, hasFailed } = useAsyncAction(action.run);
  const footer = (
    <>
      <Button fill variant="secondary" label="Cancel" disabled={isRunning} onPress={onClose} />
      <Button
        fill
        variant={action.isDestructive ? 'danger' : 'primary'}
        label={action.label}
        aria-busy={isRunning}
        disabled={isRunning || action.isDisabled}
        onPress={run}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => !isRunning && onClose()}>
      {hasFailed && action.failure && <Banner tone="error" {...action.failure} />}
      {children}
    </Sheet>
  );
}
