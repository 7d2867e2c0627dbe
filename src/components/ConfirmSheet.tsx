import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onConfirm,
    onCancel,
  } = props;
  const footer = (
    <>
      <Button fill variant="secondary" label={cancelLabel} onPress={onCancel} />
      <Button
        fill
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
