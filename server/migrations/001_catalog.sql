-- The deployment's settings and the catalog: the tables that the admin panel writes directly.
--
-- Errors raised by these migrations have the SQLSTATE PT400 (invalid argument), PT402 (insufficient
-- balance), PT403 (forbidden write), PT404 (not found) or PT409 (conflict).

-- numeric(12, 2) would round a third decimal silently and accept NaN. NaN fails the range check.
create domain money_amount as numeric
  constraint money_amount_has_two_decimals check (value = round(value, 2))
  constraint money_amount_in_range check (abs(value) < 1e10);

-- A trigger function that refuses the write, with its first argument as the message.
create function refuse_write() returns trigger language plpgsql as $$
begin
  raise sqlstate 'PT403' using message = tg_argv[0];
end $$;

create table settings (
  is_singleton boolean primary key default true check (is_singleton),
  locale text not null check (locale ~ '^[a-z]{2,3}-[A-Z]{2}$'),
  currency text not null unique check (currency ~ '^[A-Z]{3}$'),
  time_zone text not null,
  support_url text check (support_url ~* '^(https?|whatsapp|tg|mailto|sms|tel):\S+$'),
  admin_email text check (admin_email ~ '^[^\s@,;<>]+@[^\s@,;<>]+$'),
  deposit_instructions text check (length(deposit_instructions) <= 2000)
);

-- PostgreSQL also accepts abbreviations and POSIX offsets, which JavaScript reads differently.
create function check_time_zone() returns trigger language plpgsql as $$
begin
  if new.time_zone !~ '^(UTC$|[A-Z]\w+/)'
    or not exists (select from pg_timezone_names where name = new.time_zone)
  then
    raise sqlstate 'PT400' using message =
      format('time_zone %L is not an IANA name such as America/Mexico_City', new.time_zone);
  end if;
  return new;
end $$;

create trigger check_time_zone before insert or update of time_zone on settings
  for each row execute function check_time_zone();

create table operators (
  id uuid primary key default gen_random_uuid(),
  code text not null unique check (code ~ '^[A-Za-z0-9][A-Za-z0-9_.-]{0,63}$'),
  name text not null check (length(btrim(name)) between 1 and 120),
  kind text not null check (kind in ('mobile', 'biller')),
  min_amount money_amount not null check (min_amount >= 0),
  max_amount money_amount not null,
  preset_amounts money_amount[] not null default '{}'
    check (coalesce(0 < all (preset_amounts), false)),
  commission_rate numeric not null default 0 check (commission_rate between 0 and 1),
  supports_lookup boolean not null default false,
  active boolean not null default true,
  constraint operators_limits_check check (min_amount <= max_amount)
);

create table packages (
  id uuid primary key default gen_random_uuid(),
  operator_id uuid not null references operators,
  code text not null check (code ~ '^[A-Za-z0-9][A-Za-z0-9_.-]{0,63}$'),
  name text not null check (length(btrim(name)) between 1 and 120),
  description text not null default '' check (length(description) <= 500),
  validity_days int not null check (validity_days > 0),
  price money_amount not null check (price > 0),
  active boolean not null default true,
  unique (operator_id, code)
);

-- A catalog file's codes are matched in any letter case.
create index on operators (upper(code));
create index on packages (upper(code), operator_id);

-- Servers cache the three tables above, and read this counter with every session.
create table catalog_version (
  is_singleton boolean primary key default true check (is_singleton),
  version int not null
);
insert into catalog_version (version) values (1);

create function increment_catalog_version() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update catalog_version set version = version + 1;
  return null;
end $$;

create trigger increment_catalog_version after insert or update or delete or truncate on settings
  execute function increment_catalog_version();
create trigger increment_catalog_version after insert or update or delete or truncate on operators
  execute function increment_catalog_version();
create trigger increment_catalog_version after insert or update or delete or truncate on packages
  execute function increment_catalog_version();
