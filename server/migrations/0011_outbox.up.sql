-- A job is inserted by the transaction that requires it, and deleted when it has succeeded.
CREATE TABLE outbox (
    id          uuid PRIMARY KEY,
    type        text NOT NULL,
    payload     jsonb,
    enqueued_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX outbox_due_index ON outbox (enqueued_at, id);
