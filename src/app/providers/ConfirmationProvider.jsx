import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Dialog } from '../../shared/components/Dialog.jsx';
import { ConfirmationContext } from '../../shared/hooks/useConfirmation.js';

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ dialogProps, resolve }));
  }, []);

  function answerRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={request !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {request && <Dialog {...request.dialogProps} onAnswer={answerRequest} />}
    </ConfirmationContext>
  );
}
