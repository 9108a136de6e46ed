-- Stores, their credentials, and the PIN lockout.

create table stores (
  id uuid primary key default gen_random_uuid(),
  terminal_id text not null unique check (terminal_id ~ '^[A-Z0-9]{6,20}$'),
  status text not null check (status in ('pending', 'active', 'disabled')),
  -- Null until the store registers, and after its data is deleted.
  name text,
  contact_phone text,
  email text check (email ~ '^[^\s@,;<>]+@[^\s@,;<>]+$'),
  pin_hash text,
  -- A session or device is valid only while its pin_version equals this one.
  pin_version int not null default 0,
  failed_attempts int not null default 0,
  locked_until timestamptz,
  new_device_failed_attempts int not null default 0,
  new_device_locked_until timestamptz,
  new_devices_blocked boolean generated always as (new_device_failed_attempts >= 15) stored,
  low_balance_threshold money_amount check (low_balance_threshold > 0),
  created_at timestamptz not null default now()
);

create function increment_pin_version() returns trigger language plpgsql as $$
begin
  new.pin_version := old.pin_version + 1;
  return new;
end $$;

create trigger increment_pin_version before update of pin_hash on stores
  for each row when (new.pin_hash is distinct from old.pin_hash)
  execute function increment_pin_version();

create table devices (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  token_hash bytea not null unique,
  pin_version int not null,
  failed_attempts int not null default 0,
  push_registered_at timestamptz,
  created_at timestamptz not null default now()
);
create index on devices (store_id);

create table sessions (
  token_hash bytea primary key,
  store_id uuid not null references stores,
  device_id uuid not null references devices on delete cascade,
  pin_version int not null,
  -- An HMAC of the token and the PIN, so that a sale verifies the PIN without argon2.
  pin_mac bytea not null,
  created_at timestamptz not null default now(),
  last_active_at timestamptz not null default now()
) with (fillfactor = 70);
create index on sessions (device_id);

-- Only the latest code of a store and purpose is valid. Earlier ones count toward the send limit.
create table verification_codes (
  id bigint generated always as identity primary key,
  store_id uuid not null references stores,
  purpose text not null check (purpose in ('registration', 'new_device', 'pin_reset')),
  code_mac bytea not null,
  attempt_count int not null default 0,
  created_at timestamptz not null default now()
);
create index on verification_codes (store_id, purpose);

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  status text not null default 'open' check (status in ('open', 'done')),
  created_at timestamptz not null default now(),
  completed_at timestamptz,
  -- When to try mailing the administrator next. Null once the mail is sent.
  mail_due_at timestamptz default now()
);
create unique index on deletion_requests (store_id) where status = 'open';

-- Counts a PIN that the caller has already verified, and decides whether the attempt stands.
-- device_id is null for a device that the store has not signed in from.
--
-- It locks the store until commit, so parallel guesses are counted one at a time. FOR NO KEY UPDATE
-- does not block the foreign-key checks of other transactions, which FOR UPDATE would deadlock with.
create function record_pin_attempt(
  store_id uuid,
  device_id uuid,
  is_correct boolean,
  out outcome text,
  out attempts_left int,
  out retry_after_seconds int
) language plpgsql as $$
declare
  attempts_per_lockout constant int := 5;
  attempts_per_device constant int := 15;
  lockout_duration constant interval := '15 minutes';
  store stores;
  device devices;
  lockout_end timestamptz;
  failure_count int;
begin
  select * into strict store from stores where id = store_id for no key update;
  select * into device from devices where id = device_id;

  if device_id is null then
    lockout_end := greatest(store.locked_until, store.new_device_locked_until);
    failure_count := store.new_device_failed_attempts;
  else
    lockout_end := store.locked_until;
    failure_count := store.failed_attempts;
  end if;

  if store.status = 'disabled' then
    outcome := 'store_disabled';
    return;
  elsif device_id is null and store.new_devices_blocked then
    outcome := 'new_device_blocked';
    return;
  elsif lockout_end > now() then
    outcome := 'locked';
    retry_after_seconds := ceil(extract(epoch from lockout_end - clock_timestamp()));
    return;
  elsif device_id is not null and device.pin_version is distinct from store.pin_version then
    -- The PIN changed between its verification and this lock.
    outcome := 'session_expired';
    return;
  end if;

  lockout_end := null;
  if is_correct then
    outcome := 'accepted';
    if device.failed_attempts > 0 then
      update devices set failed_attempts = 0 where id = device_id;
    end if;
    if failure_count = 0 then
      return;
    end if;
    failure_count := 0;
  else
    outcome := 'wrong_pin';
    update devices set failed_attempts = failed_attempts + 1 where id = device_id;
    delete from devices where id = device_id and failed_attempts >= attempts_per_device;
    attempts_left := attempts_per_lockout - 1 - failure_count % attempts_per_lockout;
    failure_count := failure_count + 1;
    if attempts_left = 0 then
      lockout_end := now() + lockout_duration;
      retry_after_seconds := extract(epoch from lockout_duration);
    end if;
  end if;

  if device_id is null then
    update stores
    set new_device_failed_attempts = failure_count, new_device_locked_until = lockout_end
    where id = store.id;
  else
    update stores set failed_attempts = failure_count, locked_until = lockout_end
    where id = store.id;
  end if;
end $$;

create function clear_lockouts(store_id uuid) returns void language sql as $$
  update stores
  set failed_attempts = 0, locked_until = null,
    new_device_failed_attempts = 0, new_device_locked_until = null
  where id = store_id
$$;
