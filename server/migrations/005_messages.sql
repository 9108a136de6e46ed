-- Notifications, the assistant's chat, and the events that feed the push channel.

create table notifications (
  id uuid primary key default gen_random_uuid(),
  -- Null addresses every store.
  store_id uuid references stores,
  title text not null check (length(btrim(title)) between 1 and 200),
  body text not null check (length(body) <= 20000),
  kind text not null check (kind in ('notice', 'announcement')),
  created_at timestamptz not null default clock_timestamp()
);
create index on notifications (store_id, created_at, id);

create table notification_reads (
  store_id uuid not null references stores,
  notification_id uuid not null references notifications on delete cascade,
  read_at timestamptz not null default now(),
  primary key (store_id, notification_id)
);
create index on notification_reads (notification_id);

create table assistant_messages (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  created_at timestamptz not null default now()
);
create index on assistant_messages (store_id, created_at, id);

create table assistant_usage (
  store_id uuid not null references stores,
  usage_date date not null,
  message_count int not null,
  primary key (store_id, usage_date)
);

-- The payload holds IDs only: NOTIFY refuses one of 8,000 bytes or more.
create function publish_store_event() returns trigger language plpgsql as $$
declare
  event_type constant text := tg_argv[0];
  store_id_column constant text := tg_argv[1];
  changed_row constant jsonb := to_jsonb(coalesce(new, old));
begin
  perform pg_notify('store_events', json_build_object(
    'type', event_type,
    'store_id', changed_row -> store_id_column,
    'notification_id', case event_type when 'notification' then changed_row -> 'id' end
  )::text);
  return null;
end $$;

create trigger publish_notification after insert on notifications
  for each row execute function publish_store_event('notification', 'store_id');

-- Sales and refunds publish nothing: NOTIFY takes a global lock at commit.
create trigger publish_balance_change after insert on ledger_entries
  for each row when (new.kind not in ('sale', 'refund'))
  execute function publish_store_event('balance', 'store_id');

create trigger publish_access_change after update of status, pin_hash on stores
  for each row execute function publish_store_event('access', 'id');

create trigger publish_access_change after delete on sessions
  for each row execute function publish_store_event('access', 'store_id');
