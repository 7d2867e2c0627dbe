import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { StepTitle } from '../../../components/StepFrame';
import { useScrollToOffset } from '../../../hooks/useScrollToOffset';
import { WizardFrame } from '../WizardFrame';
import { ReplyBox } from './ReplyBox';
import { ReplyErrorCard } from './ReplyErrorCard';
import { useReplyInput } from './useReplyInput';

export function PasteStep() {
  const input = useReplyInput();
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();
  const hasErrors = input.errors.length > 0;

  const footer = (
    <>
      <Button
        fill
        variant={hasErrors ? 'secondary' : 'primary'}
        label="Validate"
        disabled={input.text.trim() === ''}
        onPress={input.validateText}
      />
      {hasErrors && <Button fill disabled label="Import" />}
    </>
  );

  return (
    <WizardFrame step="paste" footer={footer} scrollViewRef={scrollViewRef}>
      <StepTitle title="Paste the reply">All of it is fine, chat text included.</StepTitle>
      <Row gap={10} align="stretch">
        <Button
          fill
          compact
          variant="secondary"
          icon="clipboard-outline"
          label="Paste"
          onPress={input.pasteText}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon="document-outline"
          label="Import file"
          onPress={input.importFile}
        />
      </Row>
      {input.problem && <Banner tone="error" {...input.problem} />}
      <ReplyBox
        text={input.text}
        isCompact={hasErrors}
        onChangeText={input.changeText}
        onClear={input.clearText}
      />
      {hasErrors && (
        <Column onLayout={event => scrollToOffset(event.nativeEvent.layout.y)}>
          <ReplyErrorCard
            errors={input.errors}
            onCopyFixRequest={input.copyFixRequest}
            onPasteRest={input.pasteRest}
          />
        </Column>
      )}
    </WizardFrame>
  );
}
