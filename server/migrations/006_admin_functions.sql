-- The functions of the admin interface. Those with SECURITY DEFINER are granted to the panel's role.

create function lock_store(terminal_id text) returns stores language plpgsql as $$
declare
  store stores;
begin
  select * into store from stores
  where stores.terminal_id = upper(btrim(lock_store.terminal_id))
  for no key update;
  if not found then
    raise sqlstate 'PT404' using message = format('terminal %L is not authorized', terminal_id);
  end if;
  return store;
end $$;

-- Ten characters of five random bits each. The alphabet omits 0, 1, I and O, which are misread.
create function generate_terminal_id() returns text language sql as $$
  select string_agg(
    substr('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', get_byte(random_bytes, byte_index) % 32 + 1, 1), '')
  from sha256(uuid_send(gen_random_uuid())) as random_bytes, generate_series(0, 9) as byte_index
$$;

create function authorize_terminal(terminal_id text default null, email text default null)
returns text language plpgsql security definer set search_path = public, pg_temp as $$
declare
  new_terminal_id constant text := coalesce(upper(btrim(terminal_id)), generate_terminal_id());
  new_email constant text := nullif(btrim(email), '');
  -- Anyone who guesses a chosen ID could register it, unless a mailed code is required.
  is_guessable constant boolean := terminal_id is not null and new_email is null;
  new_store_id uuid;
begin
  if not exists (select from settings) then
    raise sqlstate 'PT409' using message =
      'the deployment has no settings row: set its locale, currency and time_zone first';
  end if;

  insert into stores (terminal_id, email, status)
  values (new_terminal_id, new_email, case when is_guessable then 'pending' else 'active' end)
  on conflict do nothing
  returning id into new_store_id;
  if not found then
    raise sqlstate 'PT409' using message =
      format('terminal %L is already authorized', new_terminal_id);
  end if;

  insert into balances (store_id, currency) select new_store_id, currency from settings;
  insert into commission_totals (store_id) values (new_store_id);
  return new_terminal_id;
end $$;

create function set_store_status(terminal_id text, status text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store constant stores := lock_store(terminal_id);
begin
  update stores set status = lower(btrim(set_store_status.status)) where id = store.id;
  -- A PIN that was reset while the store was disabled still calls for a check of who registers.
  if store.status = 'disabled' and store.pin_version > 0 then
    perform suspend_claimable_store(store.id);
  end if;
end $$;

-- An active store with neither a PIN nor an e-mail could be claimed by anyone who knows its ID.
create function suspend_claimable_store(store_id uuid) returns void language sql as $$
  update stores set status = 'pending'
  where id = store_id and status = 'active' and pin_hash is null and email is null
$$;

create function set_store_email(terminal_id text, email text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store constant stores := lock_store(terminal_id);
begin
  update stores set email = nullif(btrim(set_store_email.email), '') where id = store.id;
  delete from verification_codes where store_id = store.id;
  if store.email is not null then
    perform suspend_claimable_store(store.id);
  end if;
end $$;

create function unlock_store(terminal_id text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store constant stores := lock_store(terminal_id);
begin
  perform clear_lockouts(store.id);
  delete from verification_codes where store_id = store.id;
end $$;

create function reset_pin(terminal_id text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store constant stores := lock_store(terminal_id);
begin
  update stores set pin_hash = null where id = store.id;
  delete from devices where store_id = store.id;
  perform unlock_store(terminal_id);
  perform suspend_claimable_store(store.id);
end $$;

create function complete_deletion(terminal_id text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store constant stores := lock_store(terminal_id);
begin
  update deletion_requests set status = 'done', completed_at = now(), mail_due_at = null
  where store_id = store.id and status = 'open';
  if not found then
    raise sqlstate 'PT404' using message =
      format('terminal %L has no open deletion request', store.terminal_id);
  end if;

  update stores
  set status = 'disabled', name = null, contact_phone = null, email = null,
    low_balance_threshold = null
  where id = store.id;
  perform reset_pin(terminal_id);
  delete from assistant_messages where store_id = store.id;
  delete from assistant_usage where store_id = store.id;
  delete from notification_reads where store_id = store.id;
  delete from notifications where store_id = store.id;
end $$;

create function post_adjustment(
  terminal_id text, entry_kind ledger_entry_kind, unsigned_amount numeric, entry_reference text
) returns numeric language plpgsql as $$
declare
  store constant stores := lock_store(terminal_id);
  signed_amount constant numeric :=
    case entry_kind when 'credit' then unsigned_amount else -unsigned_amount end;
  existing_entry ledger_entries;
begin
  if (unsigned_amount::money_amount > 0) is not true then
    raise sqlstate 'PT400' using message = format('amount %L must be positive', unsigned_amount);
  elsif (length(entry_reference) between 1 and 200) is not true then
    raise sqlstate 'PT400' using message = 'reference must have 1 to 200 characters';
  end if;

  select * into existing_entry from ledger_entries
  where kind = entry_kind and reference is not null and upper(reference) = upper(entry_reference);
  if not found then
    insert into ledger_entries (store_id, kind, amount, reference)
    values (store.id, entry_kind, signed_amount, entry_reference);
  elsif existing_entry.store_id <> store.id or existing_entry.amount <> signed_amount then
    raise sqlstate 'PT409' using message =
      format('reference %L was already used for another store or amount', entry_reference);
  end if;
  return (select amount from balances where store_id = store.id);
end $$;

-- Both return the balance afterwards.
create function credit_balance(terminal_id text, amount numeric, reference text)
returns numeric language sql security definer set search_path = public, pg_temp as $$
  select post_adjustment(terminal_id, 'credit', amount, btrim(reference))
$$;

create function debit_balance(terminal_id text, amount numeric, reference text)
returns numeric language sql security definer set search_path = public, pg_temp as $$
  select post_adjustment(terminal_id, 'correction', amount, btrim(reference))
$$;

create function lock_sale(sale_id uuid) returns transactions language plpgsql as $$
declare
  sale transactions;
begin
  perform from stores where id = (select store_id from transactions where id = sale_id)
  for no key update;
  select * into sale from transactions where id = sale_id for no key update;
  if not found then
    raise sqlstate 'PT404' using message = format('transaction %L does not exist', sale_id);
  end if;
  return sale;
end $$;

create function reverse_transaction(id uuid, reason text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  sale constant transactions := lock_sale(id);
begin
  if (length(btrim(reason)) between 1 and 500) is not true then
    raise sqlstate 'PT400' using message = 'reason must have 1 to 500 characters';
  elsif sale.status <> 'confirmed' then
    raise sqlstate 'PT409' using message =
      format('transaction %s is %s: only a confirmed one can be reversed', id, sale.status);
  end if;
  update transactions set status = 'reversed', reversal_reason = btrim(reason)
  where transactions.id = sale.id;
end $$;

create function charge_late_sale(id uuid)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  sale constant transactions := lock_sale(id);
begin
  if not exists (select from late_confirmations where transaction_id = sale.id) then
    raise sqlstate 'PT404' using message = format('transaction %s has no late confirmation', id);
  end if;
  insert into ledger_entries (store_id, transaction_id, kind, amount)
  values (sale.store_id, sale.id, 'late_charge', -sale.amount);
end $$;

-- Returns the amount paid. The store's lock excludes a reversal and another payout.
create function pay_commission(terminal_id text)
returns numeric language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store constant stores := lock_store(terminal_id);
  unpaid numeric;
begin
  select earned - paid into strict unpaid from commissions where store_id = store.id;
  if unpaid <= 0 then
    return 0.00;
  end if;
  insert into ledger_entries (store_id, kind, amount) values (store.id, 'commission', unpaid);
  return unpaid;
end $$;
