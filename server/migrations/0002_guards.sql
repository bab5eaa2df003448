-- What has been issued stays as it is, whatever program asks.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'Rows of % cannot be changed or deleted', TG_TABLE_NAME;
END
$$;
--> statement-breakpoint
CREATE TRIGGER keep_documents BEFORE UPDATE OR DELETE OR TRUNCATE ON documents
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER keep_voidings BEFORE UPDATE OR DELETE OR TRUNCATE ON voidings
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER keep_counter_moves BEFORE UPDATE OR DELETE OR TRUNCATE ON counter_moves
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- A lot or a delivery is written before its documents, so these are checked at commit.
ALTER TABLE lots
	ADD FOREIGN KEY (slip_doc_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE deliveries
	ADD FOREIGN KEY (slip_doc_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED,
	ADD FOREIGN KEY (sheet_doc_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED;
