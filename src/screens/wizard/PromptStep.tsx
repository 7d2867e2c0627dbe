import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ArtworkTile } from '../../components/Artwork';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard, SummaryCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { StepTitle } from '../../components/StepFrame';
import { formatCount, formatList } from '../../domain/common/formatNumber';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCopyText } from '../../hooks/useCopyText';
import {
  selectPrompt,
  selectSelectedMealIds,
  selectWizardWeekStart,
} from '../../store/wizard/selectors';
import { stepChanged, weekStartChanged } from '../../store/wizard/wizardSlice';
import { WizardFrame } from './WizardFrame';

export function PromptStep() {
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const { text, droppedMeals } = useAppSelector(selectPrompt);
  const mealCount = useAppSelector(selectSelectedMealIds).length - droppedMeals.length;
  const weekStart = useAppSelector(selectWizardWeekStart);
  const [isCopied, setIsCopied] = useState(false);

  async function copyPrompt() {
    // The reply may come back on a later day, when the proposed date has moved.
    dispatch(weekStartChanged(weekStart));
    setIsCopied(await copyText(text, 'Copied. Paste it into your assistant.'));
  }

  const footer = (
    <>
      <Button
        fill
        variant={isCopied ? 'secondary' : 'primary'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label="Copy"
        onPress={copyPrompt}
      />
      <Button
        fill
        variant={isCopied ? 'primary' : 'secondary'}
        label="I have the reply"
        onPress={() => dispatch(stepChanged('paste'))}
      />
    </>
  );

  return (
    <WizardFrame step="prompt" footer={footer}>
      <StepTitle title="Ask your assistant">
        Any AI chat works. Helpings sends nothing itself.
      </StepTitle>
      {droppedMeals.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(droppedMeals.length, 'meal')} did not fit in the prompt`}
          message={`Left out: ${formatList(droppedMeals.map(meal => meal.name))}.`}
        />
      )}
      <ListCard>
        <ListRow
          leading={<ArtworkTile name="clipboard" size={44} />}
          title="Copy the prompt"
          subtitle={`It holds your body figures, targets, store and ${formatCount(mealCount, 'meal')}.`}
        />
        <ListRow
          leading={<ArtworkTile name="speech-balloon" size={44} />}
          title="Paste it into a new chat"
          subtitle="ChatGPT, Claude, Gemini or any other."
        />
        <ListRow
          leading={<ArtworkTile name="inbox-tray" size={44} />}
          title="Copy the whole reply"
          subtitle="We keep your place until you’re back."
        />
      </ListCard>
      <SummaryCard>
        <Row wrap justify="space-between">
          <AppText variant="label" color="summaryText">
            Your prompt
          </AppText>
          <AppText variant="caption" color="summarySecondaryText">
            {formatCount(text.length, 'character')}
          </AppText>
        </Row>
        <AppText selectable variant="code" color="summarySecondaryText">
          {text}
        </AppText>
      </SummaryCard>
    </WizardFrame>
  );
}
