-- The building's revision once the write had committed.
ALTER TABLE idempotency_keys ADD revision bigint;
CREATE INDEX ON idempotency_keys (building_id, user_id, revision);

-- Someone else's payment that may be the same cash, until an admin has settled the pair.
ALTER TABLE payments ADD twin_id uuid;
CREATE INDEX ON payments (building_id) WHERE twin_id IS NOT NULL;
