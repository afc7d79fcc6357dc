CREATE TABLE backups (
  -- SHA-256 of the install id, in hex.
  owner text NOT NULL,
  voyage_id uuid NOT NULL,
  name text,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  archive bytea NOT NULL,
  PRIMARY KEY (owner, voyage_id)
);

-- A zip does not compress again.
ALTER TABLE backups ALTER COLUMN archive SET STORAGE EXTERNAL;

-- One row. A trigger keeps it, so that it stays right when an operator deletes backups by hand.
CREATE TABLE stored_total (bytes bigint NOT NULL);
INSERT INTO stored_total VALUES (0);

CREATE FUNCTION count_stored_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stored_total SET bytes = bytes + coalesce(NEW.size_bytes, 0) - coalesce(OLD.size_bytes, 0);
  RETURN NULL;
END $$;

CREATE TRIGGER count_stored_bytes AFTER INSERT OR UPDATE OR DELETE ON backups
  FOR EACH ROW EXECUTE FUNCTION count_stored_bytes();
