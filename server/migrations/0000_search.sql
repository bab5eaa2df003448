-- Lets an index serve a search for any part of a document's number or party.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- Every part of one or two characters, for searches too short for a trigram.
CREATE FUNCTION short_parts_of(words text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
	SELECT array_agg(DISTINCT part)
	FROM generate_series(1, length(words)) AS start, generate_series(1, 2) AS size,
		substr(words, start, size) AS part
	WHERE part NOT LIKE '% %'
$$;
