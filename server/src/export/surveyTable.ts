/** The columns of the export, and the cells of one response. The headers are for park staff. */
import type { CsvCell, SurveyAnswer, SurveyItem } from '@yamabiko/schema';

import type { ExportedResponse } from '../database/surveyResponses';

/** The server accepts any item id, so without a limit one request could exceed Excel's columns. */
const MAX_UNLABELLED_COLUMN_COUNT = 100;
/** The separator of `survey.csv`, which no option contains. */
const OPTION_SEPARATOR = '|';

interface SurveyTable {
  header: string[];
  buildRow(response: ExportedResponse): CsvCell[];
}

function formatAnswer(answer: SurveyAnswer = null): CsvCell {
  return Array.isArray(answer) ? answer.join(OPTION_SEPARATOR) : answer;
}

/**
 * An item has a column under its label. An answered id that no pack describes has one under the
 * id, or past the limit shares a last column of JSON.
 */
export async function createSurveyTable(
  items: SurveyItem[],
  responses: AsyncIterable<ExportedResponse>,
): Promise<SurveyTable> {
  const headersById = new Map(
    items.map(({ id, label }) => {
      const isAmbiguous = items.some((item) => item.label === label && item.id !== id);
      return [id, isAmbiguous ? `${label} (${id})` : label];
    }),
  );
  let hasOverflow = false;
  for await (const { answers } of responses) {
    for (const itemId of Object.keys(answers)) {
      if (headersById.has(itemId)) continue;
      hasOverflow = headersById.size === items.length + MAX_UNLABELLED_COLUMN_COUNT;
      if (!hasOverflow) headersById.set(itemId, itemId);
    }
  }

  const itemIds = [...headersById.keys()];
  const header = ['回答ID', '回答日時（日本時間）', ...headersById.values()];
  return {
    header: hasOverflow ? [...header, 'その他の項目'] : header,
    buildRow({ id, japanTime, answers }): CsvCell[] {
      const answersById = new Map(Object.entries(answers));
      const row = [
        id,
        japanTime,
        ...itemIds.map((itemId) => formatAnswer(answersById.get(itemId))),
      ];
      if (!hasOverflow) return row;
      const overflow = [...answersById].filter(([itemId]) => !headersById.has(itemId));
      return [...row, overflow.length > 0 ? JSON.stringify(Object.fromEntries(overflow)) : null];
    },
  };
}
