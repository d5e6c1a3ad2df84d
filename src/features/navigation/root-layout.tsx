import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { getDirection } from '../../domain/language';
import { LocaleScope } from '../../ui/locale-scope';
import { PortalHost } from '../../ui/overlays/portal';
import { ToastHost } from '../../ui/overlays/toast';
import { startApp } from '../../use-cases/launch/start-app';
import { getLocale } from '../../use-cases/settings/get-locale';
import { AppLock } from '../app-lock/app-lock';
import { QueryProvider } from '../launch/query-provider';
import { ReminderHost } from '../reminders/reminder-host';
import { useServices } from '../shared/services-context';
import { useDatabaseQuery } from '../shared/use-database-query';
import { RootStack } from './root-stack';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <LocalizedApp />
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function LocalizedApp() {
  const services = useServices();
  const locale = useDatabaseQuery(['locale'], () => getLocale(services));
  useEffect(() => startApp(services), [services]);

  return (
    <LocaleProvider direction={getDirection(locale.language)}>
      <LocaleScope {...locale} testID="app-root" style={styles.root}>
        <StatusBar style="auto" />
        <AppLock>
          <ToastHost>
            <PortalHost>
              <ReminderHost>
                <RootStack />
              </ReminderHost>
            </PortalHost>
          </ToastHost>
        </AppLock>
      </LocaleScope>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
