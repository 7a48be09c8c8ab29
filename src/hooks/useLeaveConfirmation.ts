import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirm: () => void;
  cancel: () => void;
}

/** While `isRequired`, holds back a close button, a swipe or Android's back button until confirmed. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  return {
    isConfirming: pendingAction !== null,
    cancel: () => setPendingAction(null),
    confirm() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
