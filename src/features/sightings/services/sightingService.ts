/** The user's records of species seen. The store holds only totals; lists are read on demand. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters';
import type { AppDatabase, SqlExecutor } from '@/database';
import type { ContentPackService } from '@/features/content-pack';
import type { Language } from '@/i18n';

import {
  deleteSightingRow,
  insertSightingRow,
  selectSighting,
  selectSightings,
  selectSightingTotals,
  selectSpeciesIdsCreatedSince,
  type SightingQuery,
  type SightingTotals,
  updateSightingRow,
} from './sightingTable';
import {
  applyCurrentNames,
  type Sighting,
  type SightingFields,
  type SpeciesSnapshot,
} from '../domain/sighting';
import {
  findDateError,
  findNoteError,
  formatCalendarDate,
  MAX_NOTE_LENGTH,
} from '../domain/sightingRules';
import { formatSightingsCsv } from '../domain/sightingsCsv';

export interface SightingService {
  /** Its state is a new object after every write. */
  store: StoreApi<SightingTotals>;
  initialize(): Promise<void>;
  /** Resolves to the id of the new sighting. */
  createSighting(species: SpeciesSnapshot, fields: SightingFields): Promise<string>;
  updateSighting(id: string, fields: SightingFields): Promise<void>;
  deleteSighting(id: string): Promise<void>;
  getSighting(id: string): Promise<Sighting | null>;
  /** Newest `seenOn` first; within a day, the most recently created first. */
  listSightings(query?: SightingQuery): Promise<Sighting[]>;
  /** Lists each species that has a sighting created at or after `timeMs`. */
  listSpeciesIdsRecordedSince(timeMs: number): Promise<string[]>;
  /** Offers every sighting as a CSV file through the share sheet. */
  exportSightings(language: Language): Promise<void>;
}

interface SightingDependencies extends Pick<
  AppAdapters,
  'clock' | 'cryptoProvider' | 'fileExporter'
> {
  appDatabase: AppDatabase;
  contentPack: Pick<ContentPackService, 'store'>;
}

function parseFields(
  { seenOn, area, note }: SightingFields,
  nowMs: number,
  storedSeenOn?: string,
): SightingFields {
  if (findDateError(seenOn, nowMs, storedSeenOn)) {
    throw new Error(`seenOn is "${seenOn}", expected a date up to ${formatCalendarDate(nowMs)}`);
  }
  if (findNoteError(note)) throw new Error(`note exceeds ${MAX_NOTE_LENGTH} code points`);
  return { seenOn, area, note: note.trim() };
}

export function createSightingService({
  appDatabase,
  clock,
  contentPack,
  cryptoProvider,
  fileExporter,
}: SightingDependencies): SightingService {
  const store = createStore<SightingTotals>(() => ({
    sightingCount: 0,
    seenSpeciesIds: new Set(),
  }));

  /** Reads the totals in the same transaction, so a rejection always means that nothing changed. */
  async function commitWrite(
    writeRows: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    const totals = await appDatabase.runTransaction(async (transaction) => {
      await writeRows(transaction);
      return selectSightingTotals(transaction);
    });
    store.setState(totals);
  }

  function resolveNames(sighting: Sighting): Sighting {
    return applyCurrentNames(sighting, contentPack.store.getState().catalog);
  }

  async function listSightings(query?: SightingQuery): Promise<Sighting[]> {
    return (await selectSightings(appDatabase, query)).map(resolveNames);
  }

  return {
    store,
    listSightings,
    async initialize(): Promise<void> {
      store.setState(await selectSightingTotals(appDatabase));
    },
    async createSighting(species, fields): Promise<string> {
      const nowMs = clock.getTimeMs();
      const sighting: Sighting = {
        ...parseFields(fields, nowMs),
        id: cryptoProvider.createUuid(),
        species,
        createdAtMs: nowMs,
        updatedAtMs: nowMs,
      };
      await commitWrite((transaction) => insertSightingRow(transaction, sighting));
      return sighting.id;
    },
    updateSighting: (id, fields) =>
      commitWrite(async (transaction) => {
        const sighting = await selectSighting(transaction, id);
        if (!sighting) throw new Error(`no sighting has id "${id}"`);
        const nowMs = clock.getTimeMs();
        await updateSightingRow(transaction, {
          ...sighting,
          ...parseFields(fields, nowMs, sighting.seenOn),
          updatedAtMs: nowMs,
        });
      }),
    deleteSighting: (id) => commitWrite((transaction) => deleteSightingRow(transaction, id)),
    async getSighting(id): Promise<Sighting | null> {
      const sighting = await selectSighting(appDatabase, id);
      return sighting && resolveNames(sighting);
    },
    listSpeciesIdsRecordedSince: (timeMs) => selectSpeciesIdsCreatedSince(appDatabase, timeMs),
    async exportSightings(language): Promise<void> {
      await fileExporter.exportCsvFile({
        fileName: `yamabiko-sightings-${formatCalendarDate(clock.getTimeMs())}.csv`,
        text: formatSightingsCsv(await listSightings(), language),
      });
    },
  };
}
