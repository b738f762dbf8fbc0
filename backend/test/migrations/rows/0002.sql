INSERT INTO exercises (id, name, muscle_group, unit, is_archived, created_by)
SELECT gen_random_uuid(), 'Zercher squat', 'Legs', 'kg_reps', false, id FROM users WHERE role = 'coach';
