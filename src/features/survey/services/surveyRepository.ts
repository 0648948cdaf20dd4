/** The stored responses and the stored draft. */
import type { AppDatabase } from '@/database';

import type { SurveyAnswers } from '../domain/answers';
import type { DeliveryState, SurveyResponse } from '../domain/delivery';

type ResponseRow = Omit<SurveyResponse, 'answers'> & { answersJson: string };

export async function readUnsentResponses(database: AppDatabase): Promise<SurveyResponse[]> {
  const rows = await database.queryRows<ResponseRow>(
    `SELECT id, answers_json AS answersJson, created_at_ms AS createdAtMs, status, attempts,
            next_attempt_at_ms AS nextAttemptAtMs
     FROM survey_responses WHERE status <> 'sent' ORDER BY rowid DESC`,
  );
  return rows.map(({ answersJson, ...row }) => ({ ...row, answers: JSON.parse(answersJson) }));
}

/** One transaction also removes the draft, so a termination cannot leave both. */
export function insertResponse(database: AppDatabase, response: SurveyResponse): Promise<void> {
  const { id, answers, createdAtMs, status, attempts, nextAttemptAtMs } = response;
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT INTO survey_responses
         (id, answers_json, created_at_ms, status, attempts, next_attempt_at_ms)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, JSON.stringify(answers), createdAtMs, status, attempts, nextAttemptAtMs],
    );
    await transaction.runStatement('DELETE FROM survey_draft');
  });
}

export async function writeDeliveryState(
  database: AppDatabase,
  responseId: string,
  { status, attempts, nextAttemptAtMs }: DeliveryState,
): Promise<void> {
  await database.runStatement(
    'UPDATE survey_responses SET status = ?, attempts = ?, next_attempt_at_ms = ? WHERE id = ?',
    [status, attempts, nextAttemptAtMs, responseId],
  );
}

export async function readDraft(database: AppDatabase): Promise<SurveyAnswers | null> {
  const [row] = await database.queryRows<{ answersJson: string }>(
    'SELECT answers_json AS answersJson FROM survey_draft',
  );
  return row ? JSON.parse(row.answersJson) : null;
}

export async function writeDraft(database: AppDatabase, draft: SurveyAnswers): Promise<void> {
  await database.runStatement('REPLACE INTO survey_draft (id, answers_json) VALUES (1, ?)', [
    JSON.stringify(draft),
  ]);
}
