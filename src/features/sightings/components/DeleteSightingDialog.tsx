import type { ReactElement } from 'react';

import { ConfirmDialog, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';

import { describeSighting } from '../domain/describeSighting';
import type { Sighting } from '../domain/sighting';
import { SIGHTING_STRINGS } from '../strings';

interface DeleteSightingDialogProps {
  sighting: Sighting;
  onClose(): void;
}

export function DeleteSightingDialog({
  sighting,
  onClose,
}: DeleteSightingDialogProps): ReactElement {
  const { sightings } = useAppServices();
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const deletion = useAsyncAction('deleteSighting', async () => {
    await sightings.deleteSighting(sighting.id);
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive
      title={strings.deleteTitle}
      message={`${describeSighting(sighting, language)}\n${strings.deleteWarning}`}
      confirmLabel={COMMON_STRINGS[language].delete}
      isBusy={deletion.isPending}
      errorMessage={deletion.hasFailed ? strings.deleteFailed : undefined}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    />
  );
}
