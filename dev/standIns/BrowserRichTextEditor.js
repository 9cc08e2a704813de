// Runs the app's TenTap adapter and TenTap's own page, with an iframe in place of the WebView.
import { editorHtml } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { TenTapEditor } from '../../src/services/TenTapEditor';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Adds the globals and style sheets that TenTap's `RichText` injects into the WebView. */
function buildDocument({ bridgeExtensions, initialContent }) {
  const bridgeNames = bridgeExtensions.map((bridge) => bridge.name);
  const globals = {
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(bridgeNames.map((name) => [name, {}]))),
    whiteListBridgeExtensions: bridgeNames,
    initialContent,
    editable: true,
    disableColorHighlight: true,
    contentInjected: true,
  };
  const injectedMarkup = `
    <script>
      Object.assign(window, ${JSON.stringify(globals).replaceAll('<', '\\u003c')});
      window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
    </script>
    <style>${bridgeExtensions.map((bridge) => bridge.extendCSS ?? '').join('')}</style>`;
  return editorHtml.replace('<head>', () => `<head>${injectedMarkup}`);
}

function IframeEditorView({ editor, onMessage }) {
  const frameRef = useRef(null);
  const [frameDocument] = useState(() => buildDocument(editor));

  useImperativeHandle(
    editor.webviewRef,
    () => ({
      postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
      injectJavaScript: (script) => frameRef.current.contentWindow.eval(script),
      requestFocus: () => frameRef.current.focus(),
    }),
    [],
  );

  const forwardMessage = useEffectEvent(({ source, data }) => {
    if (source === frameRef.current?.contentWindow) {
      onMessage({ nativeEvent: { data } });
      editor.bridgeExtensions.forEach((bridge) => bridge.onEditorMessage?.(JSON.parse(data), editor));
    }
  });

  useEffect(() => {
    const listener = (event) => forwardMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frameRef} title="Rich text editor" srcDoc={frameDocument} style={FRAME_STYLE} />;
}

export function BrowserRichTextEditor(editorProps) {
  return <TenTapEditor {...editorProps} EditorView={IframeEditorView} />;
}
