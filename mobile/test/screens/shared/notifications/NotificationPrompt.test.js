import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import NotificationPrompt from '../../../../screens/shared/notifications/NotificationPrompt';
import { AdaptersProvider } from '../../../../src/context/AdaptersContext';
import { SessionProvider } from '../../../../src/context/SessionContext';
import { ToastQueueProvider } from '../../../../src/context/ToastQueueContext';
import { createQueryClient } from '../../../../src/offline/queryClient';
import { AppThemeProvider } from '../../../../src/theme';
import { createFakeAdapters } from '../../../fakes/createFakeAdapters';

const ALARM_LABEL = 'Allow on-time reminders';

let adapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.notifications.setPermission({ hasExactAlarms: false });
  render(
    <AdaptersProvider adapters={adapters}>
      <SafeAreaProvider initialMetrics={adapters.safeAreaMetrics}>
        <AppThemeProvider>
          <SessionProvider session={{ adapters, queryClient: createQueryClient() }}>
            <ToastQueueProvider>
              <NotificationPrompt message="Get reminders." needsExactAlarms />
            </ToastQueueProvider>
          </SessionProvider>
        </AppThemeProvider>
      </SafeAreaProvider>
    </AdaptersProvider>,
  );
  await screen.findByLabelText(ALARM_LABEL);
});

it('opens the exact-alarm setting when reminders lack it', async () => {
  fireEvent.press(screen.getByLabelText(ALARM_LABEL));

  await waitFor(() => expect(adapters.notifications.openAlarmSettings).toHaveBeenCalled());
});

it('disappears when the app returns from Settings with the permission granted', async () => {
  adapters.lifecycle.setForeground(false);
  adapters.notifications.setPermission({ hasExactAlarms: true });
  adapters.lifecycle.setForeground(true);

  await waitFor(() => expect(screen.queryByLabelText(ALARM_LABEL)).not.toBeOnTheScreen());
});
