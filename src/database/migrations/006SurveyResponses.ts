export const CREATE_SURVEY_RESPONSES = `
  CREATE TABLE survey_responses (
    id TEXT PRIMARY KEY,
    answers_json TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    attempts INTEGER NOT NULL,
    next_attempt_at_ms INTEGER NOT NULL
  );

  CREATE TABLE survey_draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    answers_json TEXT NOT NULL
  );
`;
