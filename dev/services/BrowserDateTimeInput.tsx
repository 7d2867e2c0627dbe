import { AppText } from '../../src/components/AppText';
import { formatDate } from '../../src/domain/common/formatDate';
import type { DateTimeInputProps } from '../../src/services/types';

/** Shows the value as the phone does, under a transparent input that opens the browser's picker. */
export function BrowserDateTimeInput(props: DateTimeInputProps) {
  return (
    <div className="date-time-input">
      <AppText aria-hidden variant="label" color="brand">
        {props.mode === 'date' ? formatDate(props.value) : props.value}
      </AppText>
      <input
        required
        type={props.mode}
        aria-label={props.label}
        value={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        // Like the phone's picker, it reports only complete values inside the bounds.
        onChange={({ target }) => target.validity.valid && props.onChange(target.value)}
      />
    </div>
  );
}
