ALTER TABLE "shifts" ADD COLUMN "timezone" text;--> statement-breakpoint
UPDATE "shifts" SET "timezone" = "offices"."timezone" FROM "offices" WHERE "offices"."id" = "shifts"."office_id";--> statement-breakpoint
ALTER TABLE "shifts" ALTER COLUMN "timezone" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "timezone" text;--> statement-breakpoint
UPDATE "bookings" SET "timezone" = "offices"."timezone" FROM "offices" WHERE "offices"."id" = "bookings"."office_id";--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "timezone" SET NOT NULL;
