INSERT INTO training_plans (id, coach_id, name, days, next_day_index)
SELECT gen_random_uuid(), id, 'Winter strength', '[{"day_index": 0, "title": "Push day", "items": []}]', 1
FROM users WHERE role = 'coach';

INSERT INTO plan_assignments (id, plan_id, member_id, start_date, active)
SELECT gen_random_uuid(), training_plans.id, users.id, '2024-01-01', true
FROM training_plans JOIN users USING (coach_id);

INSERT INTO scheduled_workouts (id, member_id, plan_id, day_index, title, starts_at, reminder_minutes, status)
SELECT gen_random_uuid(), member_id, plan_id, 0, 'Push day', now(), 15, 'planned' FROM plan_assignments;
