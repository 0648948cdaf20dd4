/** Queries on the `survey_responses` table. */
import type { SurveySubmission } from '@yamabiko/schema';
import type { Client, Pool } from 'pg';
import QueryStream from 'pg-query-stream';

const CURSOR_BATCH_SIZE = 500;

/** Resolves once a row with `submission.id` is committed. A repeated id keeps the first row. */
export async function insertSurveyResponse(
  pool: Pool,
  submission: SurveySubmission,
): Promise<void> {
  await pool.query({
    name: 'insert-survey-response',
    text: `INSERT INTO survey_responses (id, answers, created_at) VALUES ($1, $2, $3)
           ON CONFLICT (id) DO NOTHING`,
    // As text, PostgreSQL rejects some valid ISO 8601 values: year 0000, offsets over 15:59.
    values: [submission.id, JSON.stringify(submission.answers), new Date(submission.createdAt)],
  });
}

/** Rejects unless the database is reachable and migrated. */
export async function checkSurveyResponseTable(pool: Pool): Promise<void> {
  await pool.query('SELECT FROM survey_responses LIMIT 0');
}

/** Inclusive calendar dates in Japan, as `YYYY-MM-DD`. */
export interface DateRange {
  fromDate?: string;
  toDate?: string;
}

export interface ExportedResponse extends Pick<SurveySubmission, 'id' | 'answers'> {
  /** When the visitor answered, as `YYYY-MM-DD HH:mm:ss`. */
  japanTime: string;
}

/** Reads the responses through a cursor, oldest first. */
export function streamSurveyResponses(
  client: Client,
  { fromDate = '-infinity', toDate = 'infinity' }: DateRange,
): AsyncIterable<ExportedResponse> {
  const sql = `
    SELECT id, answers,
           to_char(created_at AT TIME ZONE 'Asia/Tokyo', 'YYYY-MM-DD HH24:MI:SS') AS "japanTime"
    FROM survey_responses
    WHERE created_at >= $1::timestamp AT TIME ZONE 'Asia/Tokyo'
      AND created_at < ($2::timestamp + interval '1 day') AT TIME ZONE 'Asia/Tokyo'
    ORDER BY created_at, id`;
  return client.query(new QueryStream(sql, [fromDate, toDate], { batchSize: CURSOR_BATCH_SIZE }));
}
