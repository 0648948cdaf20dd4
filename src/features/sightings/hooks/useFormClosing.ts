import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The saved form absorbs the second tap of a double tap, which would otherwise reopen it. */
const CLOSE_DELAY_MS = 400;

interface FormClosing {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** Defers any navigation that would remove a form with unsaved changes, and closes a saved form. */
export function useFormClosing({
  isDirty,
  isSaved,
}: {
  isDirty: boolean;
  isSaved: boolean;
}): FormClosing {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setDeferredAction(data.action));
  useEffect(() => {
    if (!isSaved) return undefined;
    const timer = setTimeout(navigation.goBack, CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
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
