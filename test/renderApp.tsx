import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { FakeServices } from './fakeServices';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

type RenderedNode = string | { type: string; children: RenderedNode[] | null };

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 600 } },
  persist: () => {},
};

/** Jest has no layout engine, and the charts, rulers and grids render only once measured. */
async function dispatchLayoutEvents() {
  const elements = screen.root.findAll(
    element => typeof element.type === 'string' && element.props.onLayout !== undefined,
  );
  await act(async () => elements.forEach(element => element.props.onLayout(LAYOUT_EVENT)));
}

/** A phone cannot render these strings, while a browser and the test renderer accept them. */
function findStringsOutsideText(node: RenderedNode | RenderedNode[] | null): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  if (Array.isArray(node)) {
    return node.flatMap(findStringsOutsideText);
  }
  return node && node.type !== 'Text' ? findStringsOutsideText(node.children) : [];
}

async function finishRender() {
  await dispatchLayoutEvents();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
}

/** Mounts `App` on React Native's components and waits for the stored data. */
export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await act(async () => {});
  await finishRender();
}

/** Presses the first control that has `role` and `name`. */
export async function pressControl(role: 'button' | 'tab' | 'radio', name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name })[0]!));
  await finishRender();
}
