// What a cell of an imported file may hold. Each is read alone, so that every error is found.
export const importCells = String.raw`
create function console_parts.unless_blank(typed text) returns text language sql immutable
  return case when console_parts.tidy(typed) !~* '^([\u2010-\u2015-]*|n/a)$' then typed end;

create function console_parts.as_label(what text, typed text) returns text language plpgsql as $$
declare clean text := required(what, typed, 60);
begin
  if clean !~* '^(["''\u201c\u201d\u2033\u3003]+|ditto|(same )?as above)$' then return clean; end if;
  raise exception 'Write the % out in place of %.', what, clean;
end $$;

-- "decoration" is what people type around the number without changing it, such as its unit.
create function console_parts.as_number(
  what text, typed text, lowest numeric, highest numeric, decimals integer, decoration text
) returns numeric language plpgsql as $$
declare
  few_decimals text := case decimals when 0 then '' else format(', with at most %s decimals', decimals) end;
  clean text;
  amount numeric;
begin
  if unless_blank(typed) is null then return null; end if;
  typed := required(what, typed, 30);
  clean := regexp_replace(as_code(typed), '^''|(?<=\d) (?=\d{3}\M)|' || decoration, '', 'gi');
  if clean ~ '^[+-]?[1-9]\d{0,2}[.,]\d{3}$' then
    raise exception 'The % "%" can be read in two ways. Write it without a thousands separator%.',
      what, typed, few_decimals;
  end if;
  if clean ~ '^[+-]?\d*[.,]?\d+$' then amount := trim_scale(replace(clean, ',', '.')::numeric); end if;
  if amount between lowest and highest and scale(amount) <= decimals then return amount; end if;
  raise exception 'The % must be a % from % to %, not "%".', what,
    case decimals when 0 then 'whole number' else 'number' end, lowest, highest || few_decimals, typed;
end $$;

create function console_parts.type_to_collect(typed text) returns text language plpgsql as $$
declare kind sample_types := sample_type_named(required('sample_type', typed));
begin
  if kind.category <> 'collection' then
    raise exception '"%" is a preparation. A schedule lists what is collected.', kind.name;
  end if;
  if kind.retired then raise exception 'The sample type "%" is retired.', kind.name; end if;
  return kind.id;
end $$;

create function console_parts.read_cell(heading text, typed text) returns text language plpgsql as $$
declare minutes text := ' ?min(ute)?s?$';
begin
  return case heading
    when 'visit' then as_label(heading, unless_blank(typed))
    when 'timepoint' then case when unless_blank(typed) is not null then as_label(heading, typed) end
    when 'sample_type' then type_to_collect(typed)
    when 'count' then coalesce(as_number(heading, typed, 1, 50, 0, ' ?tubes?$'), 1)::text
    when 'minutes_after_dose' then as_number(heading, typed, -10080, 525600, 0, minutes)::text
    when 'window_minutes' then as_number(heading, typed, 0, 43200, 0, '^(\u00b1|\+/?-) ?|' || minutes)::text
    when 'prepare_within_minutes' then as_number(heading, typed, 1, 10080, 0, minutes)::text
    when 'ship_within_hours' then as_number(heading, typed, 0.01, 8760, 2, ' ?h((ou)?rs?)?$')::text
    when 'email' then as_email(typed)
    when 'name' then required(heading, typed)
    when 'role' then as_role(typed)
    when 'site' then (site_named(required(heading, typed))).name
  end;
end $$;

-- The rows are a JSON list of objects, each with its cells by heading and its number under "row".
create function console_parts.read_rows(file_rows text, headings text[], most integer)
returns table (file_row integer, cells jsonb, problems jsonb) language plpgsql as $$
declare given jsonb; place integer; heading text;
begin
  if coalesce(jsonb_array_length(file_rows::jsonb), 0) not between 1 and most then
    raise exception 'An import takes from 1 to % rows.', most;
  end if;
  for given, place in select * from jsonb_array_elements(file_rows::jsonb) with ordinality loop
    file_row := coalesce((given->>'row')::integer, place);
    cells := '{}';
    problems := '{}';
    foreach heading in array headings loop
      begin
        cells := cells || jsonb_build_object(heading, read_cell(heading, given->>heading));
      exception when raise_exception then
        problems := problems || jsonb_build_object(heading, sqlerrm);
      end;
    end loop;
    return next;
  end loop;
end $$;

create function console_parts.source_note(file_name text, file_row integer) returns text language sql
  return concat_ws(', row ', 'Imported from ' || file_name, file_row);
`;
