// Shared by the native reader and the editor's style sheet, so that a page looks the same in both.
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

export const BODY_TEXT = { fontSize: 16, lineHeight: 24 };
export const BLOCK_GAP = 12;
export const LIST_ITEM_GAP = 6;
const HEADING_FONT_SIZES = [22, 19, 17, 16, 16, 16];

export function getHeadingText(level) {
  const fontSize = HEADING_FONT_SIZES[level - 1];
  return { fontSize, lineHeight: fontSize + 7 };
}

/** Selectors start with `.ProseMirror` to outrank TenTap's own style sheets. */
export function buildEditorCss({ colors, tones, isDark }, { fontScale, placeholder }) {
  const formatFont = ({ fontSize, lineHeight }) =>
    `font-size: ${fontSize * fontScale}px; line-height: ${lineHeight / fontSize};`;
  const headingRules = HEADING_FONT_SIZES.map(
    (_, index) =>
      `.ProseMirror h${index + 1} { ${formatFont(getHeadingText(index + 1))} color: ${colors.title}; }`,
  );
  return `
    body { background: ${colors.surface}; color-scheme: ${isDark ? 'dark' : 'light'}; }
    .ProseMirror {
      box-sizing: border-box; padding: ${BLOCK_GAP}px ${spacing.gutter}px 32px; ${formatFont(BODY_TEXT)}
      font-family: -apple-system, Roboto, sans-serif; color: ${colors.body}; caret-color: ${colors.brand};
    }
    .ProseMirror :is(p, h1, h2, h3, h4, h5, h6, ul, ol, blockquote) { margin: 0 0 ${BLOCK_GAP}px; }
    ${headingRules.join('')}
    .ProseMirror :is(ul, ol) { padding-left: 1.75em; }
    .ProseMirror li p { margin-bottom: ${LIST_ITEM_GAP}px; }
    .ProseMirror a { color: ${colors.brandText}; }
    .ProseMirror code { padding: 0 2px; color: ${tones.violet.text}; background: ${colors.mutedSurface}; }
    .ProseMirror li::marker { color: ${colors.brandText}; font-weight: 700; }
    .ProseMirror blockquote {
      padding: 12px 12px 1px; border-left: 3px solid ${colors.brand}; border-radius: 0 10px 10px 0;
      background: ${tones.brand.fill};
    }
    .ProseMirror ul[data-type="taskList"] { padding-left: 0; }
    .ProseMirror ul[data-type="taskList"] li > div { min-width: 0; padding-top: 10px; }
    .ProseMirror ul[data-type="taskList"] li > div > p { margin-bottom: 0; }
    .ProseMirror ul[data-type="taskList"] li > label {
      display: flex; flex: none; align-items: center; justify-content: center; margin: 0 0 0 -12px;
      width: ${MIN_TOUCH_SIZE}px; height: ${BODY_TEXT.lineHeight * fontScale + 20}px; min-height: ${MIN_TOUCH_SIZE}px;
    }
    .ProseMirror ul[data-type="taskList"] li > label > input {
      width: 20px; height: 20px; margin: 0; accent-color: ${colors.success};
    }
    .ProseMirror .highlight-background { background: ${tones.active.fill}; }
    .ProseMirror .is-editor-empty:first-child::before {
      content: ${JSON.stringify(placeholder)}; color: ${colors.placeholder};
    }
  `;
}
