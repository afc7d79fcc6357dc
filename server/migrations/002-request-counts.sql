-- Unlogged: a count that is lost in a crash is not worth a disk flush on every request.
CREATE UNLOGGED TABLE request_counts (
  address text PRIMARY KEY,
  requests integer NOT NULL,
  resets_at timestamptz NOT NULL
);
