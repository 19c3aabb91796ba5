import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '../dialogs';

export const nativeDialogs: Dialogs = {
  requestChoice: ({ title, message, choices, cancelLabel }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(null);
      const choiceButtons = choices.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      // Android assigns button roles by index, and the last button is the positive one.
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...choiceButtons],
        { cancelable: true, onDismiss: cancelDialog },
      );
    }),
};
