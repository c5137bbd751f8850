ALTER TABLE "magic_links" ADD COLUMN "forgot_password" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "sets_password_until" timestamp with time zone;