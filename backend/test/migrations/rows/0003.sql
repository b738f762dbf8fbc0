INSERT INTO tombstones (member_id, table_name, record_id, deleted_at)
SELECT id, 'workout_logs', gen_random_uuid(), now() FROM users WHERE role = 'member';

INSERT INTO workout_logs (id, member_id, updated_at, title, started_at, ended_at)
SELECT gen_random_uuid(), id, now(), 'Leg day', now(), now() FROM users WHERE role = 'member';

INSERT INTO set_entries (log_id, id, exercise_id, set_index, weight_kg, reps, est1rm)
SELECT workout_logs.id, gen_random_uuid(), exercises.id, 0, 105, 5, 122.5
FROM workout_logs, exercises WHERE exercises.name = 'Zercher squat';

INSERT INTO series_points (log_id, exercise_id, member_id, started_at, set_id, score, weight_kg, reps, weights_by_reps)
SELECT log_id, exercise_id, member_id, started_at, set_entries.id, 3675000, weight_kg, reps, '{"5": 105}'
FROM set_entries JOIN workout_logs ON workout_logs.id = log_id;

INSERT INTO series_revisions (member_id, exercise_id, revision)
SELECT member_id, exercise_id, gen_random_uuid() FROM series_points;

INSERT INTO personal_bests (member_id, exercise_id, unit, score, log_id, set_id, achieved_at, weight_kg, reps)
SELECT member_id, exercise_id, 'kg_reps', score, log_id, set_id, started_at, weight_kg, reps FROM series_points;
