import { Alert } from 'react-native';

export const dialogs = {
  /** @returns {Promise<boolean>} Whether the user confirmed. */
  confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise(resolve => {
      const cancelAction = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancelAction },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: cancelAction },
      );
    }),
};
