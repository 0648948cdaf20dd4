import type { ReactElement } from 'react';

import { Button, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';

import { ContentPackBanner } from './ContentPackBanner';
import { useCatalog } from '../hooks/useCatalog';

/** The content section of Settings, without its heading. */
export function ContentPackSection(): ReactElement {
  const strings = useLocalizedStrings(COMMON_STRINGS);
  const catalog = useCatalog();
  const deletion = useAsyncAction('deletePack', useAppServices().contentPack.deletePack);
  return (
    <>
      <ContentPackBanner />
      {catalog && (
        <Button
          variant="destructiveOutlined"
          label={strings.delete}
          isBusy={deletion.isPending}
          onPress={deletion.runAction}
        />
      )}
    </>
  );
}
