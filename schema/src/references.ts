/** Rules that span records. The pack builder and the app's installer both apply them. */
import type { PackContent, PackDocumentName } from './pack';
import type { SurveyItem } from './surveyItem';
import {
  MAX_RATING,
  MAX_TEXT_ANSWER_LENGTH,
  MIN_RATING,
  ratingAnswerSchema,
  textAnswerSchema,
} from './surveyResponse';

type RecordDocumentName = Exclude<PackDocumentName, 'park'>;

interface ReferenceProblem {
  documentName: RecordDocumentName;
  recordIndex: number;
  field: string;
  value: string;
  /** A noun phrase that follows the word "expected". */
  expectation: string;
  /** The document that lacks the id, when the problem is an unknown reference. */
  targetName?: RecordDocumentName;
}

type FieldProblem = Omit<ReferenceProblem, 'documentName' | 'recordIndex'>;

function checkInitialValue({ type, options, initialValue }: SurveyItem): FieldProblem[] {
  if (initialValue === null) return [];
  const isOption = (value: unknown): boolean => options.some((option) => option === value);
  const rules: Record<SurveyItem['type'], [isValid: boolean, expectation: string]> = {
    single: [isOption(initialValue), `one of the options ${options.join('|')}`],
    multi: [
      Array.isArray(initialValue) && initialValue.every(isOption),
      `a subset of the options ${options.join('|')}`,
    ],
    rating: [
      ratingAnswerSchema.safeParse(initialValue).success,
      `an integer from ${MIN_RATING} to ${MAX_RATING}`,
    ],
    text: [
      textAnswerSchema.safeParse(initialValue).success,
      `text of at most ${MAX_TEXT_ANSWER_LENGTH} characters`,
    ],
  };
  const [isValid, expectation] = rules[type];
  return isValid ? [] : [{ field: 'initialValue', value: String(initialValue), expectation }];
}

function checkOptions({ type, options, optionsEn }: SurveyItem): FieldProblem[] {
  const problems: FieldProblem[] = [];
  const isChoice = type === 'single' || type === 'multi';
  if (isChoice && (options.length === 0 || new Set(options).size < options.length)) {
    problems.push({
      field: 'options',
      value: options.join('|'),
      expectation: 'one or more distinct options',
    });
  }
  if (optionsEn && optionsEn.length !== options.length) {
    problems.push({
      field: 'optionsEn',
      value: optionsEn.join('|'),
      expectation: `as many entries as options (${options.length})`,
    });
  }
  return problems;
}

/** Finds unknown ids, duplicate ids and beacon identities, and inconsistent survey options. */
export function findReferenceProblems(content: PackContent): ReferenceProblem[] {
  const collectIds = (records: { id: string }[]): Set<string> =>
    new Set(records.map(({ id }) => id));
  const knownIds = {
    areas: collectIds(content.areas),
    points: collectIds(content.points),
    species: collectIds(content.species),
    photos: collectIds(content.photos),
    calls: collectIds(content.calls),
    messages: collectIds(content.messages),
  };
  const beaconIdentities = new Set<string>();

  function checkIds(field: string, ids: string[], target: keyof typeof knownIds): FieldProblem[] {
    return ids
      .filter((id) => !knownIds[target].has(id))
      .map((value) => ({ field, value, expectation: `an id from ${target}`, targetName: target }));
  }

  function checkUnique(seenValues: Set<string>, problem: FieldProblem): FieldProblem[] {
    if (seenValues.has(problem.value)) return [problem];
    seenValues.add(problem.value);
    return [];
  }

  function checkDocument<Name extends RecordDocumentName>(
    documentName: Name,
    checkRecord: (record: PackContent[Name][number]) => FieldProblem[] = () => [],
  ): ReferenceProblem[] {
    const seenIds = new Set<string>();
    return content[documentName].flatMap((record, recordIndex) =>
      [
        ...checkUnique(seenIds, { field: 'id', value: record.id, expectation: 'a unique id' }),
        ...checkRecord(record),
      ].map((problem) => ({ documentName, recordIndex, ...problem })),
    );
  }

  return [
    ...checkDocument('areas', (area) => checkIds('coverPhotoId', [area.coverPhotoId], 'photos')),
    ...checkDocument('points', (point) => [
      ...checkIds('areaId', [point.areaId], 'areas'),
      ...checkIds('photoId', point.photoId ? [point.photoId] : [], 'photos'),
      ...checkIds('speciesIds', point.speciesIds, 'species'),
    ]),
    ...checkDocument('species', (species) => [
      ...checkIds('areaIds', species.areaIds, 'areas'),
      ...checkIds('photoIds', species.photoIds, 'photos'),
      ...checkIds('callIds', species.callIds, 'calls'),
    ]),
    ...checkDocument('photos'),
    ...checkDocument('calls', (call) => checkIds('speciesId', [call.speciesId], 'species')),
    ...checkDocument('beacons', (beacon) => [
      ...checkUnique(beaconIdentities, {
        field: 'minor',
        value: `${beacon.uuid.toLowerCase()}/${beacon.major}/${beacon.minor}`,
        expectation: 'a unique combination of uuid, major and minor',
      }),
      ...checkIds('areaId', [beacon.areaId], 'areas'),
      ...checkIds('messageId', [beacon.messageId], 'messages'),
    ]),
    ...checkDocument('messages', ({ targetId, targetType }) =>
      checkIds('targetId', [targetId], targetType === 'poi' ? 'points' : 'species'),
    ),
    ...checkDocument('survey', (item) => [...checkOptions(item), ...checkInitialValue(item)]),
  ];
}

export function formatReferenceProblem({
  documentName,
  recordIndex,
  field,
  value,
  expectation,
}: ReferenceProblem): string {
  return `${documentName}[${recordIndex}].${field}: expected ${expectation}, received "${value}"`;
}
