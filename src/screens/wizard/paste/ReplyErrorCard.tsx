import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/layout';
import { formatCount } from '../../../domain/common/formatNumber';
import { groupReplyErrors, type ReplyErrorGroup } from '../../../domain/reply/groupReplyErrors';
import type { ReplyError } from '../../../domain/reply/types';
import { createThemedStyles } from '../../../hooks/useTheme';

function describeLocation({ error, otherPaths }: ReplyErrorGroup): string {
  if (error.line !== undefined) {
    return `Line ${error.line}${error.excerpt ? `: ${error.excerpt}` : ''}`;
  }
  const others = otherPaths.length > 0 ? ` and ${otherPaths.length} more like it` : '';
  return error.path ? `${error.path}${others}` : '';
}

function ErrorGroup({ group }: { group: ReplyErrorGroup }) {
  const location = describeLocation(group);
  return (
    <>
      <Column accessible>
        <AppText variant="label">{group.error.summary}</AppText>
        <AppText variant="small" color="secondaryText">
          {group.error.message}
        </AppText>
        {location !== '' && (
          <AppText variant="code" color="secondaryText">
            {location}
          </AppText>
        )}
      </Column>
      <Divider />
    </>
  );
}

interface ReplyErrorCardProps {
  errors: ReplyError[];
  onCopyFixRequest: () => void;
  onPasteRest: () => void;
}

export function ReplyErrorCard({ errors, onCopyFixRequest, onPasteRest }: ReplyErrorCardProps) {
  const styles = useStyles();
  const { groups, hiddenErrorCount } = groupReplyErrors(errors);
  const isTruncated = errors.some(error => error.code === 'truncated');
  // The user has not sent the prompt yet, so there is no chat to send a fix request to.
  const isPromptPasted = errors.some(error => error.code === 'prompt_pasted');
  return (
    <Card style={styles.card}>
      <Row accessible role="alert" aria-live="polite" style={styles.header}>
        <Icon name="alert-circle" color="errorText" />
        <AppText variant="label" color="errorText" style={styles.title}>
          {formatCount(errors.length, 'thing needs', 'things need')} fixing
        </AppText>
      </Row>
      <Column gap={10} style={styles.body}>
        {groups.map((group, groupIndex) => (
          <ErrorGroup key={groupIndex} group={group} />
        ))}
        {hiddenErrorCount > 0 && (
          <AppText variant="small" color="secondaryText">
            And {hiddenErrorCount} more.
          </AppText>
        )}
        {!isPromptPasted && (
          <Button
            compact
            icon="copy-outline"
            label="Copy a fix request"
            onPress={onCopyFixRequest}
          />
        )}
        <AppText variant="caption" color="secondaryText" align="center">
          {isPromptPasted
            ? 'Paste it into your AI chat first. Then copy the answer and tap Paste.'
            : `Send it in the same chat, then paste the ${isTruncated ? 'rest' : 'new reply'}.`}
        </AppText>
        {isTruncated && (
          <Button
            compact
            variant="secondary"
            icon="add"
            label="Paste the rest"
            onPress={onPasteRest}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    paddingHorizontal: SPACING.insideCard,
    paddingVertical: SPACING.betweenCards,
    backgroundColor: colors.errorTint,
  },
  title: { flex: 1 },
  body: { padding: SPACING.insideCard },
}));
