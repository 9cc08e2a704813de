import { CoreEditorActionType, useEditorBridge } from '@10play/tentap-editor';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { TenTapEditor } from './TenTapEditor';

jest.mock('@10play/tentap-editor', () => ({
  CoreEditorActionType: { EditorReady: 'editor-ready', StateUpdate: 'stateUpdate' },
  RichText: (props) => require('react').createElement('WebView', { testID: 'webView', ...props }),
  useEditorBridge: jest.fn(),
}));

function renderEditor() {
  const editor = { injectCSS: jest.fn(), getJSON: jest.fn(), toggleHeading: jest.fn() };
  const ref = createRef();
  const handlers = { onReady: jest.fn(), onStateChange: jest.fn(), onError: jest.fn() };
  useEditorBridge.mockReturnValue(editor);
  render(<TenTapEditor ref={ref} css="p {}" {...handlers} />);
  return { editor, ref, ...handlers };
}

function postMessage(type, payload) {
  const nativeEvent = { data: JSON.stringify({ type, payload }) };
  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent });
}

test('each load of the page receives the style sheet', () => {
  const { editor } = renderEditor();

  postMessage(CoreEditorActionType.EditorReady);
  postMessage(CoreEditorActionType.EditorReady);

  expect(editor.injectCSS.mock.calls).toEqual([['p {}'], ['p {}']]);
});

test('a state update reaches onStateChange', () => {
  const { onStateChange } = renderEditor();

  postMessage(CoreEditorActionType.StateUpdate, { isBoldActive: true });

  expect(onStateChange).toHaveBeenCalledWith({ isBoldActive: true });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s reaches onError', (eventName) => {
  const { onError } = renderEditor();

  fireEvent(screen.getByTestId('webView'), eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});

test("getContent resolves to the editor's JSON", async () => {
  const { editor, ref } = renderEditor();
  editor.getJSON.mockResolvedValue({ type: 'doc' });

  expect(await ref.current.getContent()).toEqual({ type: 'doc' });
});

test('runCommand passes its argument to the command', () => {
  const { editor, ref } = renderEditor();

  ref.current.runCommand('toggleHeading', 2);

  expect(editor.toggleHeading).toHaveBeenCalledWith(2);
});

test("TenTap's own bridges still receive the page's messages", () => {
  renderEditor();

  expect(screen.getByTestId('webView')).toHaveProp('exclusivelyUseCustomOnMessage', false);
});
