INSERT INTO password_codes (user_id, code_hash, expires_at, sent_at)
SELECT id, md5(email), now(), now() FROM users;
