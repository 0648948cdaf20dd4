import { type ReactElement, useMemo, useState } from 'react';

import { AppText, Screen, Sheet } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';

import licenceNotices from '../../../../assets/licences.json';
import { SectionedList } from '../components/SectionedList';
import { LinkRow } from '../components/SettingsRow';
import type { LicenceNotice } from '../domain/licenceNotice';
import { SETTINGS_STRINGS } from '../strings';

export function LicencesScreen(): ReactElement {
  const strings = useLocalizedStrings(SETTINGS_STRINGS);
  const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null);
  const sections = useMemo(
    () => [
      { title: strings.fonts, items: licenceNotices.fonts },
      { title: strings.libraries, items: licenceNotices.libraries },
    ],
    [strings],
  );
  return (
    <Screen title={strings.licences} hasBackButton>
      <SectionedList
        sections={sections}
        renderRow={(notice) => (
          <LinkRow
            label={notice.name}
            help={notice.licenceId}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <AppText variant="label">{strings.formatLicenceSummary(openNotice.licenceId)}</AppText>
          {openNotice.text.split('\n\n').map((paragraph, index) => (
            <AppText key={index} variant="detail">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
