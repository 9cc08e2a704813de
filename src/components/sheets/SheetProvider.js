import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Row';
import { Sheet } from './Sheet';
import { SheetStackContext } from './SheetContext';
import { ConfirmContext } from './useConfirm';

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
  const [sheetIds, setSheetIds] = useState([]);
  const [request, setRequest] = useState(null);
  const isCovered = sheetIds.length > 0;

  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ options, resolve })), []);
  const addSheet = useCallback((sheetId) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  function answerRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <SheetStackContext value={{ topSheetId: sheetIds.at(-1), addSheet }}>
        <BottomSheetModalProvider>
          {/* A view that is flattened only while visible would move the native screens to a new parent. */}
          <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.screens}>
            {children}
          </View>
          {request && (
            <ConfirmSheet key={request.options.title} {...request.options} onAnswer={answerRequest} />
          )}
        </BottomSheetModalProvider>
      </SheetStackContext>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
