-- A stored account keeps its sweeps out of the projection until its next sync tells.
ALTER TABLE "accounts" ADD COLUMN "holds_invested" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ALTER COLUMN "holds_invested" SET DEFAULT false;
