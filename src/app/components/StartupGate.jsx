import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Mascot } from '../../shared/components/Mascot.jsx';
import { useRuntime } from '../../shared/hooks/useRuntime.js';
import { loadStores } from '../loadStores.js';
import { ErrorScreen } from './ErrorScreen.jsx';

/** Renders `children` once the stores have loaded from the database. */
export function StartupGate({ children }) {
  const runtime = useRuntime();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadStores(runtime).then(
      () => setStatus('ready'),
      (error) => {
        runtime.services.reportCrash(error, { operation: 'loadStores' });
        setStatus('failed');
      },
    );
  }, [runtime, status]);

  if (status === 'ready') return children;
  if (status === 'failed') {
    return <ErrorScreen kind="databaseError" onRetry={() => setStatus('loading')} />;
  }
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Mascot pose="idle" />
    </View>
  );
}
