-- Up Migration
CREATE TABLE survey_responses (
  id uuid PRIMARY KEY,
  -- json keeps the text verbatim. jsonb rejects NUL and lone surrogates, which a phone can send.
  answers json NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX survey_responses_created_at_index ON survey_responses (created_at);

-- Down Migration
DROP TABLE survey_responses;
