-- Lets an index serve a search for any part of a document's number or party.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
