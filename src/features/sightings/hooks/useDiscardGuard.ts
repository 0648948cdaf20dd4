import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** Defers any navigation that would remove a form with unsaved changes, and closes a saved form. */
export function useDiscardGuard({
  isDirty,
  isSaved,
}: {
  isDirty: boolean;
  isSaved: boolean;
}): DiscardGuard {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setDeferredAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return {
    isConfirming: deferredAction !== null,
    confirmDiscard(): void {
      setDeferredAction(null);
      if (deferredAction) navigation.dispatch(deferredAction);
    },
    cancelDiscard: () => setDeferredAction(null),
  };
}
