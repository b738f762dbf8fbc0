INSERT INTO users (id, auth_subject, role, name, email, is_active, created_at)
VALUES (gen_random_uuid(), 'coach-subject', 'coach', 'Jonas Lind', 'coach@example.com', true, now());

INSERT INTO users (id, auth_subject, role, name, email, is_active, created_at, coach_id)
SELECT gen_random_uuid(), 'member-subject', 'member', 'Maya Okafor', 'member@example.com', true, now(), id FROM users;

INSERT INTO memberships (id, member_id, plan_name, start_date, status, pass_code)
SELECT gen_random_uuid(), id, 'Monthly', '2024-01-01', 'active', repeat('a', 32) FROM users WHERE role = 'member';

INSERT INTO token_families (id, user_id, last_used_generation, expires_at)
SELECT gen_random_uuid(), id, 3, now() FROM users;

INSERT INTO rate_limit_windows (action, subject, attempt_count, expires_at)
VALUES ('login', 'member@example.com', 2, now());
