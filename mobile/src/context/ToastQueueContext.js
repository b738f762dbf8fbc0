import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ToastBanner from '../../components/states/ToastBanner';
import { spacing } from '../theme';

const MAX_VISIBLE_COUNT = 2;
const DISPLAY_DURATION_MS = 3500;
const INTERACTIVE_DISPLAY_DURATION_MS = 7000;

const ToastQueueContext = createContext(null);

const TimedToast = ({ toast, dismissToast }) => {
  useEffect(() => {
    const isInteractive = toast.action || toast.onPress;
    const durationMs = isInteractive ? INTERACTIVE_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS;
    const timeoutId = setTimeout(() => dismissToast(toast), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  return <ToastBanner toast={toast} onDismiss={() => dismissToast(toast)} />;
};

export const ToastQueueProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState([]);
  const nextIdRef = useRef(0);

  const dismissToast = useCallback(
    toast => setToasts(current => current.filter(other => other !== toast)),
    [],
  );

  const toastQueue = useMemo(
    () => ({
      /** `options` is `{title, message?, tone?, icon?, onPress?, action?: {label, onPress}}`. */
      enqueueToast: options => {
        const toast = { ...options, id: nextIdRef.current++ };
        setToasts(current => [toast, ...current].slice(0, MAX_VISIBLE_COUNT));
      },
    }),
    [],
  );

  return (
    <ToastQueueContext value={toastQueue}>
      {children}
      <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
        {toasts.map(toast => (
          <TimedToast key={toast.id} toast={toast} dismissToast={dismissToast} />
        ))}
      </View>
    </ToastQueueContext>
  );
};

export const useToastQueue = () => useContext(ToastQueueContext);

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
