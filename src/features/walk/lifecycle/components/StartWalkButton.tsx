import { type ReactElement, useState } from 'react';

import { Button, ConfirmDialog, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, localizeField, useLanguage, useLocalizedStrings } from '@/i18n';

import { useCurrentWalk } from '../hooks/useCurrentWalk';
import { WALK_STRINGS } from '../strings';

/** Starts or continues the area's walk. It asks before it ends a walk in another area. */
export function StartWalkButton({ areaId }: { areaId: string }): ReactElement {
  const strings = useLocalizedStrings(WALK_STRINGS);
  const commonStrings = useLocalizedStrings(COMMON_STRINGS);
  const language = useLanguage();
  const { walks } = useAppServices();
  const catalog = useCatalog();
  const walk = useCurrentWalk();
  const otherArea = walk && walk.areaId !== areaId ? catalog?.getArea(walk.areaId) : undefined;
  const canContinue = walk?.areaId === areaId && walk.status === 'expired';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { runAction, isPending, hasFailed } = useAsyncAction('startWalk', async () => {
    await walks.startWalk(areaId);
    setIsDialogOpen(false);
  });

  async function handlePress(): Promise<void> {
    setIsDialogOpen(true);
    if (!otherArea) await runAction();
  }

  const dialogProps = {
    isBusy: isPending,
    onConfirm: runAction,
    onCancel: () => setIsDialogOpen(false),
  };
  return (
    <>
      <Button
        icon="walk"
        label={canContinue ? strings.continueWalk : strings.startWalk}
        isBusy={isPending}
        onPress={handlePress}
      />
      {isDialogOpen && otherArea && (
        <ConfirmDialog
          {...dialogProps}
          title={strings.replaceTitle}
          message={strings.formatReplaceMessage(localizeField(otherArea, 'name', language))}
          confirmLabel={strings.replaceConfirm}
          errorMessage={hasFailed ? strings.failureMessage : undefined}
        />
      )}
      {isDialogOpen && !otherArea && hasFailed && (
        <ConfirmDialog
          {...dialogProps}
          title={strings.failureTitle}
          message={strings.failureMessage}
          confirmLabel={commonStrings.retry}
        />
      )}
    </>
  );
}
