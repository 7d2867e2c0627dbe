import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import type { WizardDraft, WizardStep } from '../../domain/wizard/types';
import { mealEdited } from '../meals/mealsSlice';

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
  extraReducers(builder) {
    // Editing a catalogue meal saves a copy under a new id, which replaces it in the selection.
    builder.addCase(mealEdited, (draft, { payload: { previousMealId, meal } }) => {
      draft.selectedMealIds = draft.selectedMealIds.map(id =>
        id === previousMealId ? meal.id : id,
      );
    });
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
