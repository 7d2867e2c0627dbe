import { useState } from 'react';
import { parseNumberInput, type NumberInputRule } from '../../domain/common/parseNumberInput';

interface Draft {
  text: string;
  /** The stored value before the first keystroke. */
  initialValue: number;
  /** The value that `text` stored. The draft is stale once the stored value differs. */
  savedValue: number;
  error?: string;
}

/**
 * Binds a text input to a stored number and calls `onSave` on each keystroke. Empty or invalid
 * text saves the initial value, so a valid prefix of invalid text is never left in the store.
 */
export function useSetInput(value: number, rule: NumberInputRule, onSave: (value: number) => void) {
  const [latestDraft, setDraft] = useState<Draft | null>(null);
  const draft = latestDraft?.savedValue === value ? latestDraft : null;

  function changeText(text: string) {
    const initialValue = draft?.initialValue ?? value;
    const result = parseNumberInput(text, rule);
    const savedValue = result.ok ? result.value : initialValue;
    const error = result.ok || text.trim() === '' ? undefined : result.message;
    setDraft({ text, initialValue, savedValue, error });
    onSave(savedValue);
  }

  function endEditing() {
    if (!draft?.error) {
      setDraft(null);
    }
  }

  return {
    text: draft?.text ?? String(value),
    placeholder: String(value),
    error: draft?.error,
    changeText,
    endEditing,
  };
}
