import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** The question that every form asks before it closes with unsaved changes. */
export const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'Your changes haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The footer of a sheet that asks a question. */
export function ConfirmButtons(props: ConfirmButtonsProps) {
  const { confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onCancel } = props;
  return (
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
}

interface ConfirmSheetProps extends ConfirmButtonsProps {
  title: string;
  message: string;
}

export function ConfirmSheet({ title, message, ...buttonProps }: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={buttonProps.onCancel}
      footer={<ConfirmButtons {...buttonProps} />}
    >
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
