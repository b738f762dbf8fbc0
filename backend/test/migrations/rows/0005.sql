INSERT INTO notifications (id, title, body, url, due_at, expires_at)
VALUES (gen_random_uuid(), 'Holiday hours', 'We close at 14:00.', 'topset://announcements', now(), now());

INSERT INTO announcements (id, author_id, title, body, published, published_at, created_at)
SELECT gen_random_uuid(), id, 'Holiday hours', 'We close at 14:00.', true, now(), now() FROM users LIMIT 1;

INSERT INTO announcement_reads (announcement_id, user_id, read_at)
SELECT announcements.id, users.id, now() FROM announcements, users;

INSERT INTO pending_deliveries (notification_id, user_id, attempt_count)
SELECT notifications.id, users.id, 1 FROM notifications, users;

INSERT INTO push_tokens (token, user_id, platform, updated_at) SELECT id::text, id, 'ios', now() FROM users;

INSERT INTO socket_connections (socket_id, user_id, token_expires_at) SELECT id::text, id, now() FROM users;
