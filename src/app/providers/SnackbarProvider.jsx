import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Snackbar } from '../../shared/components/Snackbar.jsx';
import { useBottomPadding } from '../../shared/hooks/useBottomPadding.js';
import { SnackbarContext } from '../../shared/hooks/useSnackbar.js';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

export function SnackbarProvider({ children }) {
  const bottom = useBottomPadding({ hasAddButton: true });
  const [snackbar, setSnackbar] = useState(null);
  const controls = useMemo(
    () => ({
      showSnackbar: (message, action) => setSnackbar({ message, action }),
      hideSnackbar: () => setSnackbar(null),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeoutMs = snackbar.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
    const timeoutId = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  function runSnackbarAction() {
    setSnackbar(null);
    snackbar.action.onPress();
  }

  return (
    <SnackbarContext value={controls}>
      {children}
      {snackbar && (
        <View
          className="absolute w-full px-gutter"
          style={{ bottom, pointerEvents: snackbar.action ? 'auto' : 'none' }}
        >
          <Snackbar
            message={snackbar.message}
            actionLabel={snackbar.action?.label}
            onAction={runSnackbarAction}
          />
        </View>
      )}
    </SnackbarContext>
  );
}
