import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import type { WizardDraft, WizardStep } from '../../domain/wizard/types';

const initialState: WizardDraft = {
  isOpen: false,
  step: 'pick',
  weekStart: null,
  selectedMealIds: [],
  replyText: '',
};

export const wizardSlice = createSlice({
  name: 'wizard',
  initialState,
  reducers: {
    wizardOpened(draft) {
      draft.isOpen = true;
    },
    wizardClosed(draft) {
      draft.isOpen = false;
    },
    stepChanged(draft, action: PayloadAction<WizardStep>) {
      draft.step = action.payload;
    },
    weekStartChanged(draft, action: PayloadAction<LocalDate>) {
      draft.weekStart = action.payload;
    },
    selectionChanged(draft, action: PayloadAction<string[]>) {
      draft.selectedMealIds = action.payload;
    },
    replyTextChanged(draft, action: PayloadAction<string>) {
      draft.replyText = action.payload;
    },
    wizardFinished: draft => ({ ...initialState, selectedMealIds: draft.selectedMealIds }),
  },
});

export const {
  wizardOpened,
  wizardClosed,
  stepChanged,
  weekStartChanged,
  selectionChanged,
  replyTextChanged,
  wizardFinished,
} = wizardSlice.actions;
