import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Row';
import { Sheet } from './Sheet';

const ConfirmContext = createContext(null);

function ConfirmSheet({ title, message, confirmLabel, cancelLabel, isDestructive = true, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      {Boolean(message) && <AppText variant="message">{message}</AppText>}
      <Column gap={10}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
        <Button variant="neutral" label={cancelLabel ?? t('cancel')} onPress={() => onAnswer(false)} />
      </Column>
    </Sheet>
  );
}

/** Hosts every bottom sheet, and the confirmation that `useConfirm` opens. */
export function SheetProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ options, resolve })), []);

  function answerRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <BottomSheetModalProvider>
        {children}
        {request && (
          <ConfirmSheet key={request.options.title} {...request.options} onAnswer={answerRequest} />
        )}
      </BottomSheetModalProvider>
    </ConfirmContext>
  );
}

/** Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`, a promise of a boolean. */
export function useConfirm() {
  return use(ConfirmContext);
}
