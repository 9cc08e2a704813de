import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  CoreEditorActionType,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  RichText,
  TaskListBridge,
  useEditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

// The editor drops pasted content that has no bridge here, so it produces only what the server accepts.
const BRIDGES = [
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  TaskListBridge,
];
const THEME = { webview: { backgroundColor: 'transparent' } };

/**
 * The rich text editor. `ref` has `getContent()`, a promise of ProseMirror JSON that never settles if the
 * WebView is gone, and `runCommand(name, argument)` for TenTap's commands. `onStateChange` receives
 * TenTap's bridge state. `EditorView` hosts TenTap's page.
 */
export function TenTapEditor({
  ref,
  initialContent,
  css,
  onReady,
  onChange,
  onStateChange,
  onError,
  EditorView = RichText,
}) {
  const editor = useEditorBridge({ bridgeExtensions: BRIDGES, theme: THEME, initialContent, onChange });
  // On iOS, TenTap loads its page twice, and each load needs the style sheet.
  const [loadCount, setLoadCount] = useState(0);
  const injectCss = useEffectEvent(() => editor.injectCSS(css));

  useEffect(() => {
    if (loadCount > 0) {
      injectCss();
    }
  }, [css, loadCount]);

  useImperativeHandle(ref, () => ({
    getContent: () => editor.getJSON(),
    runCommand: (name, argument) => editor[name](argument),
  }));

  function handleMessage({ nativeEvent }) {
    const { type, payload } = JSON.parse(nativeEvent.data);
    // The bridge state's `isReady` is of no use: it is first sent when the member touches the text.
    if (type === CoreEditorActionType.EditorReady) {
      setLoadCount((count) => count + 1);
      onReady();
    } else if (type === CoreEditorActionType.StateUpdate) {
      onStateChange(payload);
    }
  }

  return (
    <EditorView
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      // `css` already follows the system's font size, which Android would apply a second time.
      textZoom={100}
      onMessage={handleMessage}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
