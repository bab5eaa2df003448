import {escapeIdentifier} from 'pg';

/** Every row of every table as text, without the PDFs: to compare or to search. */
export const storedRows = async ({resources: {pool}}) => {
  const tables = await pool.query(
    `select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and attnum > 0 and not attisdropped and attname <> 'pdf'
     group by relname`,
  );
  const selects = tables.rows.map(
    ({name, columns}) =>
      `select row(${columns})::text as text from ${escapeIdentifier(name)}`,
  );
  const {rows} = await pool.query(selects.join(' union all '));
  return rows.map(row => row.text).sort();
};
