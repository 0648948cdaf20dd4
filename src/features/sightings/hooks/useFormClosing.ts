import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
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
  const { key: routeKey } = useRoute();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setDeferredAction(data.action));
  useEffect(() => {
    if (!deferredAction) return;
    // A notification can open screens above the form, and they would hide the question.
    const routes = navigation.getState()?.routes ?? [];
    const coveringRouteCount = routes.length - 1 - routes.findIndex(({ key }) => key === routeKey);
    if (coveringRouteCount > 0) navigation.dispatch(StackActions.pop(coveringRouteCount));
  }, [deferredAction, navigation, routeKey]);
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
