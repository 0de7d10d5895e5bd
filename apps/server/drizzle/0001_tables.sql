CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"created_by_user_id" uuid,
	"status" text NOT NULL,
	"used_by_user_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mail_codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_digest" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mail_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
ALTER TABLE "mail_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
ALTER TABLE "passkeys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budget_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"budget_id" uuid NOT NULL,
	"category_id" text NOT NULL,
	"limit_cents" bigint NOT NULL,
	CONSTRAINT "budget_lines_budgetId_categoryId_unique" UNIQUE("budget_id","category_id")
);
--> statement-breakpoint
ALTER TABLE "budget_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budgets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "budgets_userId_month_unique" UNIQUE("user_id","month")
);
--> statement-breakpoint
ALTER TABLE "budgets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "chat_exchanges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"question_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"request_id" text,
	"question" text NOT NULL,
	"calls" jsonb NOT NULL,
	"reply" jsonb NOT NULL,
	"account_ids" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_exchanges_userId_requestId_unique" UNIQUE("user_id","request_id")
);
--> statement-breakpoint
ALTER TABLE "chat_exchanges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_reads" (
	"user_id" uuid NOT NULL,
	"consent_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "bank_reads_consent_id_at_kind_pk" PRIMARY KEY("consent_id","at","kind")
);
--> statement-breakpoint
ALTER TABLE "bank_reads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_registrations" (
	"institution_id" text PRIMARY KEY NOT NULL,
	"client_id" text NOT NULL,
	"access_token_sealed" text NOT NULL,
	"redirect_uris" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bank_registrations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"institution_id" text NOT NULL,
	"institution_name" text NOT NULL,
	"scopes" text[] NOT NULL,
	"asked_scopes" text[] DEFAULT '{}' NOT NULL,
	"permissions" text[] DEFAULT '{}' NOT NULL,
	"status" text NOT NULL,
	"end_reason" text,
	"external_consent_id" text,
	"hand_off_sealed" text,
	"refresh_token_sealed" text,
	"created_at" timestamp with time zone NOT NULL,
	"granted_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"last_sync_at" timestamp with time zone,
	"last_sync_error" text,
	"sync_due_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "consents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "queued_revocations" (
	"consent_id" uuid PRIMARY KEY NOT NULL,
	"institution_id" text NOT NULL,
	"external_consent_id" text NOT NULL,
	"queued_at" timestamp with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "queued_revocations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"institution_id" text NOT NULL,
	"institution_name" text NOT NULL,
	"external_id" text NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"currency" text DEFAULT 'BRL' NOT NULL,
	"balance_cents" bigint,
	"credit_limit_cents" bigint,
	"available_limit_cents" bigint,
	"covered_from" date,
	"covered_to" date,
	"first_row_at" date,
	"unlinked_bill_days" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"merchants" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"problem" text,
	CONSTRAINT "accounts_identity" UNIQUE("user_id","institution_id","type","external_id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "card_bills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"closing_date" date,
	"due_date" date NOT NULL,
	"total_cents" bigint NOT NULL,
	"payments" jsonb NOT NULL,
	CONSTRAINT "card_bills_accountId_externalId_unique" UNIQUE("account_id","external_id")
);
--> statement-breakpoint
ALTER TABLE "card_bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "category_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"match_text" text NOT NULL,
	"category_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "category_rules_userId_matchText_unique" UNIQUE("user_id","match_text")
);
--> statement-breakpoint
ALTER TABLE "category_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "consent_accounts" (
	"user_id" uuid NOT NULL,
	"consent_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	CONSTRAINT "consent_accounts_consent_id_account_id_pk" PRIMARY KEY("consent_id","account_id")
);
--> statement-breakpoint
ALTER TABLE "consent_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"posted_at" date NOT NULL,
	"category_id" text NOT NULL,
	"merchant_kind" text,
	"spent_cents" bigint NOT NULL,
	"income_cents" bigint NOT NULL,
	"row_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "daily_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "descriptions" (
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	"merchant" text NOT NULL,
	"ruleable_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "descriptions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"status" text NOT NULL,
	"posted_at" date NOT NULL,
	"occurred_at" date NOT NULL,
	"description" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"nature" text NOT NULL,
	"counterparty" text,
	"mcc" integer,
	"bill_external_id" text,
	"bill_post_date" date,
	"bill_forecast_month" text,
	"instalment_number" integer,
	"instalment_count" integer,
	"merchant" text NOT NULL,
	"merchant_kind" text,
	"search_text" text NOT NULL,
	"category_id" text NOT NULL,
	"category_source" text NOT NULL,
	"own_transfer_override" boolean,
	"role" text NOT NULL,
	"paired_row_id" uuid,
	"paid_card_id" uuid,
	"spent_cents" bigint NOT NULL,
	"income_cents" bigint NOT NULL,
	"bill_id" uuid,
	"is_recurring" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "transactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outlooks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"version" integer NOT NULL,
	"outlook" json NOT NULL,
	"home" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "outlooks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "projection_choices" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"cents" bigint,
	"account_id" uuid NOT NULL,
	"party" text NOT NULL,
	"day" date NOT NULL,
	"size" bigint NOT NULL,
	CONSTRAINT "projection_choices_user_id_key_kind_pk" PRIMARY KEY("user_id","key","kind")
);
--> statement-breakpoint
ALTER TABLE "projection_choices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_call_counts" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"resource" text NOT NULL,
	"endpoint" text NOT NULL,
	"calls" integer NOT NULL,
	CONSTRAINT "bank_call_counts_user_id_month_resource_endpoint_pk" PRIMARY KEY("user_id","month","resource","endpoint")
);
--> statement-breakpoint
ALTER TABLE "bank_call_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sync_marks" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"marks" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sync_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp with time zone,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"cpf_sealed" text,
	"invited_by_invite_id" uuid,
	"last_pull_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_user_id_users_id_fk" FOREIGN KEY ("created_by_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_user_id_users_id_fk" FOREIGN KEY ("used_by_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_codes" ADD CONSTRAINT "mail_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_lines" ADD CONSTRAINT "budget_lines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_lines" ADD CONSTRAINT "budget_lines_budget_id_budgets_id_fk" FOREIGN KEY ("budget_id") REFERENCES "public"."budgets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_exchanges" ADD CONSTRAINT "chat_exchanges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_reads" ADD CONSTRAINT "bank_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_reads" ADD CONSTRAINT "bank_reads_consent_id_consents_id_fk" FOREIGN KEY ("consent_id") REFERENCES "public"."consents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_bills" ADD CONSTRAINT "card_bills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_bills" ADD CONSTRAINT "card_bills_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "category_rules" ADD CONSTRAINT "category_rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_accounts" ADD CONSTRAINT "consent_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_accounts" ADD CONSTRAINT "consent_accounts_consent_id_consents_id_fk" FOREIGN KEY ("consent_id") REFERENCES "public"."consents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_accounts" ADD CONSTRAINT "consent_accounts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_totals" ADD CONSTRAINT "daily_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_totals" ADD CONSTRAINT "daily_totals_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "descriptions" ADD CONSTRAINT "descriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "descriptions" ADD CONSTRAINT "descriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlooks" ADD CONSTRAINT "outlooks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projection_choices" ADD CONSTRAINT "projection_choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projection_choices" ADD CONSTRAINT "projection_choices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_call_counts" ADD CONSTRAINT "bank_call_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_marks" ADD CONSTRAINT "sync_marks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_marks" ADD CONSTRAINT "sync_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_created_by_user_id_index" ON "invites" USING btree ("created_by_user_id");--> statement-breakpoint
CREATE INDEX "invites_used_by_user_id_index" ON "invites" USING btree ("used_by_user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "budget_lines_user_id_index" ON "budget_lines" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_exchanges_user_id_position_index" ON "chat_exchanges" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "bank_reads_user_id_at_index" ON "bank_reads" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "consents_user_id_index" ON "consents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "consents_sync_due_at_index" ON "consents" USING btree ("sync_due_at");--> statement-breakpoint
CREATE INDEX "card_bills_user_id_index" ON "card_bills" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "consent_accounts_user_id_index" ON "consent_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "consent_accounts_account_id_index" ON "consent_accounts" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "daily_totals_user_id_posted_at_index" ON "daily_totals" USING btree ("user_id","posted_at");--> statement-breakpoint
CREATE INDEX "daily_totals_account_id_index" ON "daily_totals" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "descriptions_user_id_index" ON "descriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "descriptions_account_id_index" ON "descriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "transactions_user_id_posted_at_id_index" ON "transactions" USING btree ("user_id","posted_at","id");--> statement-breakpoint
CREATE INDEX "transactions_user_id_description_index" ON "transactions" USING btree ("user_id","description");--> statement-breakpoint
CREATE INDEX "transactions_account_id_posted_at_id_index" ON "transactions" USING btree ("account_id","posted_at","id");--> statement-breakpoint
CREATE INDEX "transactions_bill_id_posted_at_id_index" ON "transactions" USING btree ("bill_id","posted_at","id") WHERE "transactions"."bill_id" is not null;--> statement-breakpoint
CREATE INDEX "projection_choices_account_id_index" ON "projection_choices" USING btree ("account_id");--> statement-breakpoint
CREATE POLICY "owner" ON "invites" AS PERMISSIVE FOR ALL TO "app_user" USING ("invites"."created_by_user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("invites"."created_by_user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "mail_codes" AS PERMISSIVE FOR ALL TO "app_user" USING ("mail_codes"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("mail_codes"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "passkeys" AS PERMISSIVE FOR ALL TO "app_user" USING ("passkeys"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("passkeys"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "sessions" AS PERMISSIVE FOR ALL TO "app_user" USING ("sessions"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("sessions"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "budget_lines" AS PERMISSIVE FOR ALL TO "app_user" USING ("budget_lines"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("budget_lines"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "budgets" AS PERMISSIVE FOR ALL TO "app_user" USING ("budgets"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("budgets"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "chat_exchanges" AS PERMISSIVE FOR ALL TO "app_user" USING ("chat_exchanges"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("chat_exchanges"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "bank_reads" AS PERMISSIVE FOR ALL TO "app_user" USING ("bank_reads"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("bank_reads"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "consents" AS PERMISSIVE FOR ALL TO "app_user" USING ("consents"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("consents"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "queued_revocations" AS PERMISSIVE FOR ALL TO "app_user" USING (exists (select from consents where consents.id = "queued_revocations"."consent_id"));--> statement-breakpoint
CREATE POLICY "owner" ON "accounts" AS PERMISSIVE FOR ALL TO "app_user" USING ("accounts"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("accounts"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "card_bills" AS PERMISSIVE FOR ALL TO "app_user" USING ("card_bills"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("card_bills"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "category_rules" AS PERMISSIVE FOR ALL TO "app_user" USING ("category_rules"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("category_rules"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "consent_accounts" AS PERMISSIVE FOR ALL TO "app_user" USING ("consent_accounts"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("consent_accounts"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "daily_totals" AS PERMISSIVE FOR ALL TO "app_user" USING ("daily_totals"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("daily_totals"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "descriptions" AS PERMISSIVE FOR ALL TO "app_user" USING ("descriptions"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("descriptions"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "transactions" AS PERMISSIVE FOR ALL TO "app_user" USING ("transactions"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("transactions"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "outlooks" AS PERMISSIVE FOR ALL TO "app_user" USING ("outlooks"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("outlooks"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "projection_choices" AS PERMISSIVE FOR ALL TO "app_user" USING ("projection_choices"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("projection_choices"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "bank_call_counts" AS PERMISSIVE FOR ALL TO "app_user" USING ("bank_call_counts"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("bank_call_counts"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "sync_marks" AS PERMISSIVE FOR ALL TO "app_user" USING ("sync_marks"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("sync_marks"."user_id" = (select nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner" ON "users" AS PERMISSIVE FOR ALL TO "app_user" USING ("users"."id" = (select nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("users"."id" = (select nullif(current_setting('app.user_id', true), '')::uuid));