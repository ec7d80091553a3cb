ALTER TABLE "shifts" ADD CONSTRAINT "shifts_no_overlap"
  EXCLUDE USING gist ("candidate_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("status" IN ('filled', 'in_progress'));
--> statement-breakpoint
ALTER TABLE "availability_blocks" ADD CONSTRAINT "availability_blocks_no_overlap"
  EXCLUDE USING gist ("candidate_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&);
