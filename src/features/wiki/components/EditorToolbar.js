import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { IconButton, showToast, TextPromptSheet } from '../../../components';
import { createStyles, radii } from '../../../theme';
import { completeLink, isAllowedLink } from '../lib/contentRules';

/** Returns the buttons for TenTap's bridge `state`. All but the link's name one of its commands. */
function listButtons(state) {
  const { headingLevel, isTaskListActive } = state;
  return [
    { name: 'bold', icon: Bold, command: 'toggleBold', isActive: state.isBoldActive },
    { name: 'italic', icon: Italic, command: 'toggleItalic', isActive: state.isItalicActive },
    { name: 'heading', icon: Heading1, command: 'toggleHeading', argument: 1, isActive: headingLevel === 1 },
    {
      name: 'subheading',
      icon: Heading2,
      command: 'toggleHeading',
      argument: 2,
      isActive: headingLevel === 2,
    },
    { name: 'bulletList', icon: List, command: 'toggleBulletList', isActive: state.isBulletListActive },
    {
      name: 'orderedList',
      icon: ListOrdered,
      command: 'toggleOrderedList',
      isActive: state.isOrderedListActive,
    },
    { name: 'taskList', icon: ListChecks, command: 'toggleTaskList', isActive: isTaskListActive },
    { name: 'link', icon: Link, isActive: state.isLinkActive },
    { name: 'quote', icon: Quote, command: 'toggleBlockquote', isActive: state.isBlockquoteActive },
    { name: 'code', icon: Code, command: 'toggleCode', isActive: state.isCodeActive },
    {
      name: 'indent',
      icon: ListIndentIncrease,
      command: isTaskListActive ? 'sinkTaskListItem' : 'sink',
      disabled: !(state.canSink || state.canSinkTaskListItem),
    },
    {
      name: 'outdent',
      icon: ListIndentDecrease,
      command: isTaskListActive ? 'liftTaskListItem' : 'lift',
      disabled: !(state.canLift || state.canLiftTaskListItem),
    },
    { name: 'undo', icon: Undo2, command: 'undo', disabled: !state.canUndo },
    { name: 'redo', icon: Redo2, command: 'redo', disabled: !state.canRedo },
  ];
}

export function EditorToolbar({ formatState, onCommand }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);

  function openLinkSheet() {
    if (formatState.canSetLink || formatState.isLinkActive) {
      setIsLinkSheetOpen(true);
    } else {
      showToast(t('link.selectText'), { isError: true });
    }
  }

  const validateLink = (text) =>
    text.trim() === '' || isAllowedLink(completeLink(text.trim())) || t('errors:page_link_not_allowed');

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.toolbar}
        contentContainerStyle={styles.buttons}
      >
        {listButtons(formatState).map(({ name, icon, command, argument, isActive, disabled }) => (
          <IconButton
            key={name}
            icon={icon}
            tone={isActive ? 'active' : undefined}
            size={isActive ? 23 : 20}
            label={t(`toolbar.${name}`)}
            aria-selected={isActive}
            disabled={disabled}
            onPress={command ? () => onCommand(command, argument) : openLinkSheet}
            style={styles.button}
          />
        ))}
      </ScrollView>
      {isLinkSheetOpen && (
        <TextPromptSheet
          title={t('toolbar.link')}
          name="href"
          label={t('link.address')}
          hint={t('link.hint')}
          rules={{ validate: validateLink }}
          initialText={formatState.activeLink}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          submitLabel={t('done')}
          onSubmit={(text) => onCommand('setLink', completeLink(text))}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: { gap: 1, paddingHorizontal: 6, paddingVertical: 4 },
  button: { borderRadius: radii.input },
}));
