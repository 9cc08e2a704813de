import { useEffect, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

const LOAD_TIMEOUT_MS = 10_000;
const READ_TIMEOUT_MS = 5000;
const CHANGE_INTERVAL_MS = 250;

/**
 * Tracks the rich text editor, whose `status` is "loading", "ready" or "failed".
 * `onContentChange` receives its content as the member types. Spread `editorProps` on the editor.
 */
export function useEditorSession(onContentChange) {
  const editorRef = useRef(null);
  const knownJsonRef = useRef(null);
  const [status, setStatus] = useState('loading');
  const [formatState, setFormatState] = useState({});

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  /** Resolves to the editor's content, or to null if the editor is gone or does not answer. */
  async function readContent() {
    let timeoutId;
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(resolve, READ_TIMEOUT_MS);
    });
    const content = await Promise.race([editorRef.current?.getContent(), timeout]);
    clearTimeout(timeoutId);
    if (!content) {
      setStatus('failed');
    }
    return content ?? null;
  }

  async function handleReady() {
    setStatus('ready');
    knownJsonRef.current = JSON.stringify(await editorRef.current?.getContent());
  }

  // TenTap also reports a change when it only sets the editor's options, which must not create a draft.
  const reportChange = useThrottledCallback(async () => {
    const content = await editorRef.current?.getContent();
    const json = JSON.stringify(content);
    if (content && json !== knownJsonRef.current) {
      knownJsonRef.current = json;
      onContentChange(content);
    }
  }, CHANGE_INTERVAL_MS);

  return {
    status,
    formatState,
    readContent,
    reloadEditor: () => setStatus('loading'),
    runCommand: (name, argument) => editorRef.current.runCommand(name, argument),
    editorProps: {
      ref: editorRef,
      onReady: handleReady,
      onError: () => setStatus('failed'),
      onChange: reportChange,
      onStateChange: setFormatState,
    },
  };
}
