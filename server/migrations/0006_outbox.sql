CREATE TYPE message_kind AS ENUM (
    'overdue', 'alert', 'alert_reminder', 'safe', 'contact_removed', 'contact_request', 'test_alert'
);
CREATE TYPE message_channel AS ENUM ('push', 'email');
CREATE TYPE message_status AS ENUM ('pending', 'sent', 'failed', 'cancelled');

CREATE TABLE outbox (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    recipient_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    -- A trip or a contact link, by kind. It has no foreign key, and the text is stored rendered,
    -- so that a pending safe message outlives the tripper's data.
    subject_id uuid NOT NULL,
    kind message_kind NOT NULL,
    channel message_channel NOT NULL,
    status message_status NOT NULL DEFAULT 'pending',
    -- Recorded failures only: a crash during a send does not count.
    attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    -- The earliest time of the next lease. While lease_id is set, also the expiry of that lease.
    available_at timestamptz NOT NULL,
    lease_id uuid,
    title text NOT NULL,
    body text NOT NULL
);
CREATE INDEX ON outbox (channel, available_at) WHERE status = 'pending';
CREATE INDEX ON outbox (subject_id);
CREATE INDEX ON outbox (recipient_id);
