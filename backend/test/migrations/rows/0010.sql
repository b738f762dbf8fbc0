INSERT INTO device_links (id, member_id, provider, status, initial_range_start, last_imported_count, last_skipped_count)
SELECT gen_random_uuid(), id, 'healthstore', 'connected', now(), 0, 0 FROM users WHERE role = 'member';

INSERT INTO device_authorizations (id, member_id, provider, expires_at, code_verifier, state_hash)
SELECT gen_random_uuid(), id, 'fitbit', now(), 'verifier', id::text FROM users WHERE role = 'member';
