ALTER TABLE "shifts" ADD CONSTRAINT "shifts_no_overlap"
  EXCLUDE USING gist ("candidate_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("status" IN ('filled', 'in_progress'));
--> statement-breakpoint
ALTER TABLE "availability_blocks" ADD CONSTRAINT "availability_blocks_no_overlap"
  EXCLUDE USING gist ("candidate_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&);
--> statement-breakpoint
-- A name in lower case without accents, with a space before each word: " st jerome".
CREATE FUNCTION normalize_search_name(name text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ' ' || lower(regexp_replace(
    regexp_replace(normalize(name, NFD), '[\u0300-\u036f.''’]', '', 'g'), '[[:punct:]]', ' ', 'g'));
--> statement-breakpoint
CREATE INDEX "candidate_profiles_name_search_index" ON "candidate_profiles"
  USING gin (normalize_search_name("first_name" || ' ' || "last_name") gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX "offices_name_search_index" ON "offices"
  USING gin (normalize_search_name("name") gin_trgm_ops);
--> statement-breakpoint
-- The included columns let the alert match read no table rows.
CREATE INDEX "candidate_profiles_travel_area_index" ON "candidate_profiles"
  USING gist ("travel_area", "profession")
  INCLUDE ("user_id", "lat", "lng", "radius", "radius_unit", "timezone")
  WHERE "alerts_on" AND "is_active";
