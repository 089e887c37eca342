import { reportFieldProblems } from '@car-marketplace/contract/validation';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from './components/shell/CrashGuard';
import { OfflineBanner } from './components/shell/OfflineBanner';
import { ToastHost } from './components/ui';
import { launchQueries } from './launchQueries';
import { Routes } from './navigation/Routes';
import { startCrashReports } from './services/crashReports';
import { startServices } from './services/startServices';
import { themed, useScheme } from './theme';

startCrashReports();
reportFieldProblems();

export function App() {
  const styles = useStyles();
  const scheme = useScheme();
  const [queryClient] = useState(launchQueries);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    const starting = startServices(queryClient).finally(() => setStarted(true));
    return () => void starting.then(stop => stop());
  }, [queryClient]);

  return (
    <View style={styles.app}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <OfflineBanner />
          {/* Measured again below the banner, which clears the status bar while it shows. */}
          <SafeAreaProvider>
            <CrashGuard>{started && <Routes />}</CrashGuard>
            <ToastHost />
          </SafeAreaProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = themed(colors => ({ app: { flex: 1, backgroundColor: colors.page } }));
