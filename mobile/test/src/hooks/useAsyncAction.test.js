import { act, renderHook } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersProvider } from '../../../src/context/AdaptersContext';
import { ToastQueueProvider } from '../../../src/context/ToastQueueContext';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';

const renderAction = options => {
  const action = jest.fn(async () => {});
  const confirmAction = jest.fn(async () => true);
  const adapters = createFakeAdapters({ dialogs: { confirmAction } });
  const wrapper = ({ children }) => (
    <AdaptersProvider adapters={adapters}>
      <SafeAreaProvider initialMetrics={adapters.safeAreaMetrics}>
        <ToastQueueProvider>{children}</ToastQueueProvider>
      </SafeAreaProvider>
    </AdaptersProvider>
  );
  const { result } = renderHook(() => useAsyncAction({ action, ...options }), { wrapper });
  const runConcurrently = (...targets) =>
    act(() => Promise.all(targets.map(target => result.current.run(target))));
  return { action, confirmAction, runConcurrently };
};

describe('useAsyncAction', () => {
  it('runs once for a double tap', async () => {
    const { action, runConcurrently } = renderAction();

    await runConcurrently('oats', 'oats');

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('opens one confirmation for a double tap', async () => {
    const { confirmAction, runConcurrently } = renderAction({ confirmation: { title: 'Delete?' } });

    await runConcurrently('oats', 'oats');

    expect(confirmAction).toHaveBeenCalledTimes(1);
  });

  it('runs concurrently for different targets', async () => {
    const { action, runConcurrently } = renderAction();

    await runConcurrently('oats', 'yoghurt');

    expect(action.mock.calls).toEqual([['oats'], ['yoghurt']]);
  });

  it('runs again after a cancelled confirmation', async () => {
    const { action, confirmAction, runConcurrently } = renderAction({
      confirmation: { title: 'Delete?' },
    });
    confirmAction.mockResolvedValueOnce(false);
    await runConcurrently('oats');

    await runConcurrently('oats');

    expect(action).toHaveBeenCalledTimes(1);
  });
});
