import { createSlice } from '@reduxjs/toolkit';
import type { WizardDraft } from '../../domain/wizard/types';

const initialState: WizardDraft = {
  isOpen: false,
  step: 'pick',
  weekStart: null,
  selectedMealIds: [],
  replyText: '',
};

export const wizardSlice = createSlice({ name: 'wizard', initialState, reducers: {} });
