CREATE TABLE files (
  id uuid PRIMARY KEY,
  remote_id text NOT NULL,
  mime text NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- Null until the file is attached, and again once its building is purged.
  building_id uuid REFERENCES buildings ON DELETE SET NULL
);
CREATE INDEX ON files (building_id, created_at);
CREATE INDEX ON expenses (receipt_file_id) WHERE receipt_file_id IS NOT NULL;
CREATE INDEX ON payments (proof_file_id) WHERE proof_file_id IS NOT NULL;
