INSERT INTO chat_threads (id, member_id, coach_id, last_sequence)
SELECT gen_random_uuid(), id, coach_id, 1 FROM users WHERE coach_id IS NOT NULL;

INSERT INTO chat_images (id, path, thread_id, uploader_id, uploaded_at, is_attached)
SELECT id, '/threads/' || id || '/images/' || id, id, member_id, now(), true FROM chat_threads;

INSERT INTO messages (id, thread_id, sequence, sender_id, client_id, text, image_path, sent_at)
SELECT gen_random_uuid(), thread_id, 1, uploader_id, 'first', 'Is this deep enough?', path, now() FROM chat_images;
