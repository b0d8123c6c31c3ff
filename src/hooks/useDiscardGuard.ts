import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** Intercepts the back button, Android's back and the iOS swipe while there are unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabled.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Takes effect at once, for the navigation that follows a save or a deletion. */
    disableGuard() {
      isDisabled.current = true;
    },
  };
}
