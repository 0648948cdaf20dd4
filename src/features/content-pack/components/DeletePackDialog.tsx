import type { ReactElement } from 'react';

import { ConfirmDialog, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';

import { CONTENT_PACK_STRINGS } from '../strings';

export function DeletePackDialog({ onClose }: { onClose(): void }): ReactElement {
  const { contentPack } = useAppServices();
  const strings = useLocalizedStrings(CONTENT_PACK_STRINGS);
  const commonStrings = useLocalizedStrings(COMMON_STRINGS);
  const deletion = useAsyncAction('deletePack', () => contentPack.deletePack().then(onClose));
  return (
    <ConfirmDialog
      isDestructive
      title={strings.deleteTitle}
      message={strings.deleteMessage}
      confirmLabel={commonStrings.delete}
      isBusy={deletion.isPending}
      errorMessage={deletion.hasFailed ? strings.deleteFailure : undefined}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    />
  );
}
