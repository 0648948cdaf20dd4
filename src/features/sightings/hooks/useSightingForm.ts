/** The state, validation and saving of the sighting form. */
import { useRef, useState } from 'react';
import { useController, type UseControllerReturn, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { useCatalog } from '@/features/content-pack/ui';
import { useLocalizedStrings } from '@/i18n';

import { useWalkAreaId } from './useWalkAreaId';
import type { AreaSnapshot, Sighting, SpeciesSnapshot } from '../domain/sighting';
import { findDateError, findNoteError, formatCalendarDate } from '../domain/sightingRules';
import { SIGHTING_STRINGS } from '../strings';

interface FormValues {
  seenOn: string;
  areaId: string | null;
  note: string;
}

interface SightingFormState {
  controllers: { [Name in keyof FormValues]: UseControllerReturn<FormValues, Name> };
  /** The pack's areas, and the edited sighting's area if the pack no longer has it. */
  areas: readonly AreaSnapshot[];
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** The reason why the last submission saved nothing. */
  submitErrorMessage: string | undefined;
  submitForm(): Promise<void>;
}

/** With `sighting` the form edits it; otherwise it creates a sighting of `species`. */
export function useSightingForm(species: SpeciesSnapshot, sighting?: Sighting): SightingFormState {
  const { clock, sightings } = useAppServices();
  const strings = useLocalizedStrings(SIGHTING_STRINGS);
  const catalog = useCatalog();
  const walkAreaId = useWalkAreaId();
  // Fixed while the form is open, so that a pack update cannot remove the selected area.
  const [areas] = useState((): AreaSnapshot[] => {
    const packAreas = catalog?.areas ?? [];
    const storedArea = sighting?.area;
    return storedArea && !catalog?.getArea(storedArea.id) ? [...packAreas, storedArea] : packAreas;
  });

  const { control, handleSubmit, formState } = useForm<FormValues>({
    mode: 'onChange',
    defaultValues: sighting
      ? { seenOn: sighting.seenOn, areaId: sighting.area?.id ?? null, note: sighting.note }
      : { seenOn: formatCalendarDate(clock.getTimeMs()), areaId: walkAreaId, note: '' },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const getErrorMessage = (error?: keyof typeof strings.fieldErrors): string | undefined =>
    error && strings.fieldErrors[error];
  const controllers = {
    seenOn: useController({
      control,
      name: 'seenOn',
      rules: {
        validate: (seenOn) =>
          getErrorMessage(findDateError(seenOn, clock.getTimeMs(), sighting?.seenOn)),
      },
    }),
    areaId: useController({ control, name: 'areaId' }),
    note: useController({
      control,
      name: 'note',
      rules: { validate: (note) => getErrorMessage(findNoteError(note)) },
    }),
  };

  // A second tap that arrives before the saved form closes updates the same sighting.
  const sightingIdRef = useRef(sighting?.id);
  const [isSaved, setIsSaved] = useState(false);
  async function saveValues({ seenOn, areaId, note }: FormValues): Promise<void> {
    const fields = { seenOn, note, area: areas.find(({ id }) => id === areaId) ?? null };
    if (sightingIdRef.current) await sightings.updateSighting(sightingIdRef.current, fields);
    else sightingIdRef.current = await sightings.createSighting(species, fields);
    setIsSaved(true);
  }
  const submission = useAsyncAction('saveSighting', () => {
    Keyboard.dismiss();
    return handleSubmit(saveValues)();
  });

  const validationMessage =
    isSubmitted && (errors.seenOn || errors.note) ? strings.checkFields : undefined;
  return {
    controllers,
    areas,
    isDirty,
    isSaved,
    isSaving: submission.isPending,
    submitErrorMessage: submission.hasFailed ? strings.saveFailed : validationMessage,
    submitForm: submission.runAction,
  };
}
