import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './confirm-sheet';

/** Holds back navigation away from a form with unsaved changes until the user confirms. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    /** Call after a successful save, before navigating. */
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
    keepEditing: () => setBlockedAction(null),
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}

export function DiscardSheet({ guard }: { guard: ReturnType<typeof useDiscardGuard> }) {
  return (
    <ConfirmSheet
      isOpen={guard.isConfirming}
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
