import { Button } from '../Button';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreBackupButton() {
  const { start, isRunning, sheet } = useRestoreFlow();
  return (
    <>
      <Button variant="text" label="Restore a backup" disabled={isRunning} onPress={start} />
      {sheet}
    </>
  );
}
