// A phone's time is text with its offset, which a timestamp would lose. The console's views have both.

/** Ends the name of the column that keeps a time as it was entered. */
export const AS_ENTERED = '_local';

export const realTimes = String.raw`
-- Makes console.<name> of console_parts.<name>. Each text column named as a time becomes a timestamp.
create function console_parts.publish_with_real_times(name text) returns void language plpgsql as $$
declare columns text;
begin
  select concat_ws(', ',
    string_agg(format(case when is_time then '%1$I::timestamptz as %1$I' else '%I' end, attname), ', ' order by attnum),
    string_agg(format('%I as %I', attname, attname || '${AS_ENTERED}'), ', ' order by attnum) filter (where is_time))
  into columns
  from pg_attribute, lateral (select atttypid = 'text'::regtype and attname ~ '_(at|time)$') kind (is_time)
  where attrelid = format('console_parts.%I', name)::regclass and attnum > 0;
  execute format('create view console.%1$I as select %2$s from console_parts.%1$I', name, columns);
end $$;
`;
