ALTER TABLE "chat_exchanges" ALTER COLUMN "calls" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "chat_exchanges" ALTER COLUMN "reply" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "accounts" ALTER COLUMN "merchants" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "accounts" ALTER COLUMN "merchants" SET DEFAULT '[]'::json;