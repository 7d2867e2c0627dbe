import { TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { TEXT_STYLES } from '../../../constants/typography';
import { formatCount } from '../../../domain/common/formatNumber';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';

/** A phone's text input lays out all of its text on every change, which stalls beyond this. */
const MAXIMUM_EDITABLE_LENGTH = 40_000;
const EXCERPT_LENGTH = 400;
const COMPACT_LINE_COUNT = 4;

interface ReplyBoxProps {
  text: string;
  /** Leaves room for the errors below. */
  isCompact: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

export function ReplyBox({ text, isCompact, onChangeText, onClear }: ReplyBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const isEditable = text.length <= MAXIMUM_EDITABLE_LENGTH;
  return (
    <Card style={styles.card}>
      {isEditable ? (
        <TextInput
          multiline
          aria-label="Your assistant’s reply"
          placeholder="Your assistant’s reply goes here."
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.brand}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, text === '' && styles.emptyInput, isCompact && styles.compactInput]}
        />
      ) : (
        <AppText variant="code" color="secondaryText" numberOfLines={COMPACT_LINE_COUNT}>
          {text.slice(0, EXCERPT_LENGTH)}
        </AppText>
      )}
      <Row justify="space-between">
        <AppText variant="caption" color="secondaryText" style={styles.count}>
          {formatCount(text.length, 'character')}
          {!isEditable && ' · only the start is shown'}
        </AppText>
        <Button variant="text" label="Clear" disabled={text === ''} onPress={onClear} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, paddingBottom: 0 },
  input: {
    ...TEXT_STYLES.code,
    height: 252,
    padding: 0,
    color: colors.secondaryText,
    textAlignVertical: 'top',
  },
  emptyInput: TEXT_STYLES.body,
  compactInput: { height: 72 },
  count: { flexShrink: 1 },
}));
