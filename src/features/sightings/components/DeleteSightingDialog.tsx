import type { ReactElement } from 'react';

import { ConfirmDialog, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { getSpeciesName } from '@/features/content-pack';
import { COMMON_STRINGS, formatDate, useLanguage } from '@/i18n';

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
  const speciesName = getSpeciesName(sighting.species, language);
  const deletion = useAsyncAction('deleteSighting', async () => {
    await sightings.deleteSighting(sighting.id);
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive
      title={strings.deleteTitle}
      message={`${speciesName}\n${formatDate(sighting.seenOn, language)}\n\n${strings.deleteWarning}`}
      confirmLabel={COMMON_STRINGS[language].delete}
      isBusy={deletion.isPending}
      errorMessage={deletion.hasFailed ? strings.deleteFailed : undefined}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    />
  );
}
