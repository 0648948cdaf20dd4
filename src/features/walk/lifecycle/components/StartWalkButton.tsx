import type { ReactElement } from 'react';

import { Button, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';

import { WALK_STRINGS } from '../strings';

export function StartWalkButton({ areaId }: { areaId: string }): ReactElement {
  const strings = useLocalizedStrings(WALK_STRINGS);
  const { runAction, isPending } = useAsyncAction('startWalk', useAppServices().walks.startWalk);
  return (
    <Button
      icon="walk"
      label={strings.startWalk}
      isBusy={isPending}
      onPress={() => runAction(areaId)}
    />
  );
}
