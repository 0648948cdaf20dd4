/** Queries on the `survey_responses` table. */
import type { SurveySubmission } from '@yamabiko/schema';
import type { Pool } from 'pg';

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
