import { TOUCH_TARGET_SIZE } from '../../src/constants/layout';
import { TEXT_STYLES } from '../../src/constants/typography';
import { useColors } from '../../src/hooks/useTheme';
import type { DateTimeInputProps } from '../../src/services/types';

const INPUT_STYLE = {
  minHeight: TOUCH_TARGET_SIZE,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: TEXT_STYLES.label.fontFamily,
  fontSize: TEXT_STYLES.label.fontSize,
};

export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const colors = useColors();
  return (
    <input
      required
      type={props.mode}
      aria-label={props.label}
      value={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      // Like the phone's picker, it reports only complete values inside the bounds.
      onChange={({ target }) => target.validity.valid && props.onChange(target.value)}
      style={{ ...INPUT_STYLE, color: colors.primaryText }}
    />
  );
}
