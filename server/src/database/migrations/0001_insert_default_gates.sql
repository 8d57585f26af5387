INSERT INTO "gates" ("id", "paywall_variants", "background_only_enabled")
VALUES (1, array_fill('a'::text, ARRAY[100]), true);
