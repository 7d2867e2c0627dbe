import { z } from 'zod';
import { localDateSchema } from '../common/dates';

export const WIZARD_STEPS = ['pick', 'prompt', 'paste', 'preview'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export const wizardDraftSchema = z.object({
  /** True while the wizard is on screen, so that a launch after the app was killed returns to it. */
  isOpen: z.boolean(),
  step: z.enum(WIZARD_STEPS),
  /** Null until the user chooses a date or copies the prompt. */
  weekStart: localDateSchema.nullable(),
  /** In selection order. Kept after an import. */
  selectedMealIds: z.array(z.string()),
  replyText: z.string(),
});
export type WizardDraft = z.infer<typeof wizardDraftSchema>;
