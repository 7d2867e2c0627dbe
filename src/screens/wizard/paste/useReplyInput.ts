import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../../components/Toast';
import { formatNumber } from '../../../domain/common/formatNumber';
import { buildFixRequest } from '../../../domain/reply/buildFixRequest';
import { joinReplyParts, mergePastedReply } from '../../../domain/reply/joinReplyParts';
import { MAXIMUM_REPLY_LENGTH } from '../../../domain/reply/limits';
import type { ReplyError } from '../../../domain/reply/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../hooks/useServices';
import { isBackupText } from '../../../storage/backup';
import { selectReplyOptions, selectReplyText } from '../../../store/wizard/selectors';
import { validateReply } from '../../../store/wizard/thunks';
import { replyTextChanged } from '../../../store/wizard/wizardSlice';

/** UTF-8 needs at most 3 bytes for one UTF-16 code unit. */
const MAXIMUM_REPLY_BYTES = 3 * MAXIMUM_REPLY_LENGTH;

/** Reasons for which input is refused before it reaches the box. */
const INPUT_PROBLEMS = {
  emptyClipboard: {
    title: 'Nothing to paste',
    message: 'Copy your assistant’s reply, then try again.',
  },
  unreadableFile: {
    title: 'Could not read file',
    message: 'Save the reply as a text or JSON file, or paste it instead.',
  },
  emptyFile: {
    title: 'That file is empty',
    message: 'Pick another file, or paste the reply instead.',
  },
  tooLarge: {
    title: 'That is too long to be a reply',
    message: `The limit is ${formatNumber(MAXIMUM_REPLY_LENGTH)} characters, so use only your assistant’s last message. If it is a Helpings backup, restore it in Settings.`,
  },
  backup: {
    title: 'That is a Helpings backup',
    message: 'To open it, go to Progress, then Settings, then Restore a backup.',
  },
};
type InputProblem = (typeof INPUT_PROBLEMS)[keyof typeof INPUT_PROBLEMS];

function findInputProblem(text: string): InputProblem | null {
  if (isBackupText(text)) {
    return INPUT_PROBLEMS.backup;
  }
  return text.length > MAXIMUM_REPLY_LENGTH ? INPUT_PROBLEMS.tooLarge : null;
}

/** The paste step's state and actions. Refused input leaves the box as it was. */
export function useReplyInput() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const copyText = useCopyText();
  const { clipboard, filePicker, haptics } = useServices();
  const text = useAppSelector(selectReplyText);
  const replyOptions = useAppSelector(selectReplyOptions);
  const [errors, setErrors] = useState<ReplyError[]>([]);
  const [problem, setProblem] = useState<InputProblem | null>(null);

  /** Returns false if `nextText` is refused. */
  function changeText(nextText: string): boolean {
    const nextProblem = findInputProblem(nextText);
    setProblem(nextProblem);
    if (!nextProblem) {
      setErrors([]);
      dispatch(replyTextChanged(nextText));
    }
    return !nextProblem;
  }

  function offerUndo(message: string) {
    showToast({ message, action: { label: 'Undo', onPress: () => changeText(text) } });
  }

  function clearText() {
    changeText('');
    offerUndo('Cleared the reply');
  }

  function receiveText(receivedText: string) {
    const nextText = mergePastedReply(text, receivedText, replyOptions);
    if (changeText(nextText) && text.trim() !== '' && nextText !== text) {
      offerUndo(nextText === receivedText ? 'Replaced the reply' : 'Joined the two parts');
    }
  }

  function validateText() {
    Keyboard.dismiss();
    const result = dispatch(validateReply());
    haptics.play(result.ok ? 'success' : 'warning');
    setProblem(null);
    setErrors(result.ok ? [] : result.errors);
  }

  // The platform rejects when the user denies access to the clipboard.
  const readClipboard = () => clipboard.getString().catch(() => '');

  async function pasteText() {
    const pastedText = await readClipboard();
    if (pastedText.trim() === '') {
      setProblem(INPUT_PROBLEMS.emptyClipboard);
    } else {
      receiveText(pastedText);
    }
  }

  async function pasteRest() {
    const rest = await readClipboard();
    if (['', text.trim(), buildFixRequest(errors, text).trim()].includes(rest.trim())) {
      showToast({
        message: 'The rest is not on the clipboard yet. Copy your assistant’s next message first.',
      });
    } else if (changeText(joinReplyParts(text, rest))) {
      validateText();
    }
  }

  async function importFile() {
    const file = await filePicker.pickTextFile(MAXIMUM_REPLY_BYTES).catch(() => null);
    if (!file) {
      setProblem(INPUT_PROBLEMS.unreadableFile);
    } else if (file.status === 'tooLarge') {
      setProblem(INPUT_PROBLEMS.tooLarge);
    } else if (file.status === 'read' && file.text.trim() === '') {
      setProblem(INPUT_PROBLEMS.emptyFile);
    } else if (file.status === 'read') {
      receiveText(file.text);
    }
  }

  function copyFixRequest() {
    copyText(buildFixRequest(errors, text), 'Copied. Send it in the same chat.');
  }

  return {
    text,
    errors,
    problem,
    changeText,
    clearText,
    validateText,
    pasteText,
    pasteRest,
    importFile,
    copyFixRequest,
  };
}
