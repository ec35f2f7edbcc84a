-- Where this database lived when a server last knew it. A restored copy lives somewhere else.
CREATE TABLE installation (home text NOT NULL);

-- A dump's tables get new ids, and a recovery from the write-ahead log starts a new timeline.
CREATE FUNCTION present_home() RETURNS text LANGUAGE sql AS $$
  SELECT concat_ws(' ',
    (pg_control_system()).system_identifier,
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    (SELECT oid FROM pg_database WHERE datname = current_database()),
    'installation'::regclass::oid)
$$;

INSERT INTO installation VALUES (present_home());
