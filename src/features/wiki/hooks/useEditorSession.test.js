import { act, renderHook } from '@testing-library/react-native';

import { useEditorSession } from './useEditorSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const renderSession = (onContentChange) => renderHook(() => useEditorSession(onContentChange)).result;
const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('an editor that never loads fails after the timeout', async () => {
  const session = renderSession();

  await advanceTime(10_000);

  expect(session.current.status).toBe('failed');
});

test('a loaded editor stays ready past the timeout', async () => {
  const session = renderSession();
  await act(() => session.current.editorProps.onReady());

  await advanceTime(10_000);

  expect(session.current.status).toBe('ready');
});

test('an editor that does not answer a read fails', async () => {
  const session = renderSession();
  await act(() => session.current.editorProps.onReady());
  session.current.editorProps.ref.current = { getContent: () => new Promise(() => {}) };

  session.current.readContent();
  await advanceTime(5000);

  expect(session.current.status).toBe('failed');
});

test('a change event with the loaded content is not reported', async () => {
  const onContentChange = jest.fn();
  const session = renderSession(onContentChange);
  session.current.editorProps.ref.current = { getContent: async () => ({ type: 'doc' }) };
  await act(() => session.current.editorProps.onReady());

  await act(() => session.current.editorProps.onChange());

  expect(onContentChange).not.toHaveBeenCalled();
});
