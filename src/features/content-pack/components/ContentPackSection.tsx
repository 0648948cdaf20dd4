import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  AppText,
  Button,
  Card,
  Icon,
  ProgressBar,
  useLiveRegionAnnouncement,
} from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, localizeField, useLanguage } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

import { DeletePackDialog } from './DeletePackDialog';
import { InstalledPackDetails } from './InstalledPackDetails';
import { usePackNotice } from '../hooks/usePackNotice';
import { CONTENT_PACK_STRINGS } from '../strings';

/** The content card of Settings, without its heading. */
export function ContentPackSection(): ReactElement {
  const { catalog, installedPack, progress, storedParts } = useStore(
    useAppServices().contentPack.store,
  );
  const notice = usePackNotice();
  const language = useLanguage();
  const styles = useThemedStyles(themedStyles);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const strings = CONTENT_PACK_STRINGS[language];
  const hasFailed = notice?.status === 'error';
  const canDelete = !progress && (installedPack !== null || storedParts.length > 0);
  const title = notice?.title ?? strings.readyTitle;
  useLiveRegionAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.iconFrame, hasFailed && styles.failedIconFrame]}>
          <Icon
            name={notice?.icon ?? 'checkmark-circle-outline'}
            size={ICON_SIZES.header}
            color={hasFailed ? 'error' : 'actionText'}
          />
        </View>
        <View style={styles.summaryText}>
          <AppText aria-live="polite" variant="rowTitle">
            {title}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {notice?.detail ?? (catalog && localizeField(catalog.park, 'name', language))}
          </AppText>
        </View>
      </View>
      {notice?.progressFraction !== undefined && (
        <ProgressBar fraction={notice.progressFraction} accessibilityLabel={notice.title} />
      )}
      {installedPack && <InstalledPackDetails pack={installedPack} />}
      <View style={styles.buttonRow}>
        {notice && (
          <Button
            variant={progress ? 'outlined' : 'filled'}
            label={notice.actionLabel}
            onPress={notice.onAction}
            style={styles.button}
          />
        )}
        {canDelete && (
          <Button
            variant="destructiveOutlined"
            label={COMMON_STRINGS[language].delete}
            accessibilityLabel={strings.deleteContent}
            onPress={() => setIsDeleteDialogOpen(true)}
            style={styles.button}
          />
        )}
      </View>
      {isDeleteDialogOpen && <DeletePackDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Card>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  card: { padding: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  summaryText: { flex: 1 },
  iconFrame: {
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.actionTint,
  },
  failedIconFrame: { backgroundColor: colors.errorTint },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
