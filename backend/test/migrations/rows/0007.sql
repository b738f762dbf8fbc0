INSERT INTO food_entries (
    id, member_id, date, meal, name, grams, kcal, is_kcal_automatic, protein_g, carbs_g, fat_g, updated_at
)
SELECT gen_random_uuid(), id, '2024-03-10', 'breakfast', 'Oats with whey', 320, 410, true, 30, 50, 10, now()
FROM users WHERE role = 'member';

INSERT INTO nutrition_targets (id, member_id, coach_id, kcal, protein_g, carbs_g, fat_g, valid_from)
SELECT gen_random_uuid(), id, coach_id, 2000, 150, 200, 65, '2024-03-01' FROM users WHERE coach_id IS NOT NULL;
