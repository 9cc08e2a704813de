import { useState } from 'react';

import { useServices } from '../../runtime/RuntimeContext';

/**
 * The text input of a sheet. A `value` from outside the sheet crosses the portal one render late, and
 * meanwhile React Native would write the previous text back, moving the cursor. So it keeps the typed text.
 */
export function SheetInput({ value, onChangeText, ...inputProps }) {
  const { SheetTextInput } = useServices();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(typedText) {
    setText(typedText);
    onChangeText(typedText);
  }

  return <SheetTextInput value={text} onChangeText={changeText} {...inputProps} />;
}
