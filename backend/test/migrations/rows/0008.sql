INSERT INTO measurements (id, member_id, metric, value, taken_at, created_at, source, provider, external_id)
SELECT gen_random_uuid(), id, 'weightKg', 85, now(), now(), 'manual', 'fitbit', 'a' FROM users WHERE role = 'member';

INSERT INTO measurement_tombstones (member_id, provider, external_id)
SELECT id, 'fitbit', 'b' FROM users WHERE role = 'member';

INSERT INTO goals (id, member_id, title, metric, start_value, target_value, direction, created_at, starts_at)
SELECT gen_random_uuid(), id, 'Get to 80 kg', 'weightKg', 90, 80, 'down', now(), now() FROM users WHERE role = 'member';

INSERT INTO progress_photos (id, member_id, image_id, pose, taken_at)
SELECT gen_random_uuid(), id, gen_random_uuid(), 'front', now() FROM users WHERE role = 'member';
