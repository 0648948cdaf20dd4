import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ConfirmDialog, FieldError, SheetLayout, TextArea } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { AreaSelect } from './AreaSelect';
import { SpeciesSummary } from './SpeciesSummary';
import type { Sighting, SpeciesSnapshot } from '../domain/sighting';
import { MAX_NOTE_LENGTH } from '../domain/sightingRules';
import { useFormClosing } from '../hooks/useFormClosing';
import { useSightingForm } from '../hooks/useSightingForm';
import { SIGHTING_STRINGS } from '../strings';

interface SightingFormProps {
  species: SpeciesSnapshot;
  /** The sighting to edit. */
  sighting?: Sighting;
}

export function SightingForm({ species, sighting }: SightingFormProps): ReactElement {
  const { DatePicker } = useAppServices().components;
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const form = useSightingForm(species, sighting);
  const closing = useFormClosing(form);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const { seenOn, areaId, note } = form.controllers;
  return (
    <>
      <SheetLayout
        title={sighting ? strings.editTitle : strings.createTitle}
        onClose={navigation.goBack}
        isAnchoredToEnd={isNoteFocused}
        footer={
          <View style={styles.footer}>
            <FieldError message={form.submitErrorMessage} />
            <View style={styles.buttonRow}>
              <Button
                variant="outlined"
                label={COMMON_STRINGS[language].cancel}
                onPress={navigation.goBack}
                style={styles.cancelButton}
              />
              <Button
                label={form.isSaved ? strings.saved : strings.save}
                icon={form.isSaved ? 'checkmark-circle' : undefined}
                isBusy={form.isSaving}
                onPress={form.submitForm}
                style={styles.saveButton}
              />
            </View>
          </View>
        }
      >
        <SpeciesSummary species={species} />
        <View style={styles.field}>
          <AppText variant="label">{strings.date}</AppText>
          <DatePicker
            accessibilityLabel={strings.date}
            value={seenOn.field.value}
            isInvalid={seenOn.fieldState.invalid}
            onChange={seenOn.field.onChange}
          />
          <FieldError message={seenOn.fieldState.error?.message} />
        </View>
        {form.areas.length > 0 && (
          <View style={styles.field}>
            <AppText variant="label">{strings.area}</AppText>
            <AreaSelect
              areas={form.areas}
              selectedAreaId={areaId.field.value}
              onChange={areaId.field.onChange}
            />
          </View>
        )}
        <View style={styles.field}>
          <AppText variant="label">{strings.note}</AppText>
          <TextArea
            accessibilityLabel={strings.note}
            placeholder={strings.notePlaceholder}
            value={note.field.value}
            maxCodePointCount={MAX_NOTE_LENGTH}
            errorMessage={note.fieldState.error?.message}
            onChangeText={note.field.onChange}
            onFocus={() => setIsNoteFocused(true)}
            onBlur={() => setIsNoteFocused(false)}
          />
        </View>
      </SheetLayout>
      {closing.isConfirming && (
        <ConfirmDialog
          isDestructive
          title={strings.discardTitle}
          message={strings.discardMessage}
          confirmLabel={strings.discard}
          cancelLabel={strings.keepEditing}
          onConfirm={closing.confirmDiscard}
          onCancel={closing.cancelDiscard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cancelButton: { flexGrow: 1 },
  saveButton: { flexGrow: 2, minWidth: '50%' },
});
