import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types';

/** The Android module stringifies the null text of a clip that holds an image or a file. */
const ANDROID_NON_TEXT_CLIP = 'null';

export const clipboard: Clipboard = {
  async setString(text) {
    SystemClipboard.setString(text);
  },
  async getString() {
    const text = await SystemClipboard.getString();
    return text === ANDROID_NON_TEXT_CLIP ? '' : text;
  },
};
