-- The views of the admin interface, and the grants of the panel's role.

create view admin_stores as
select
  stores.id, terminal_id, name, contact_phone, email, status,
  pin_hash is not null as is_registered,
  coalesce(greatest(locked_until, new_device_locked_until) > now(), false) or new_devices_blocked
    as is_locked,
  balances.amount as balance, currency,
  earned as commission_earned, paid as commission_paid, earned - paid as commission_unpaid,
  created_at
from stores
join balances on balances.store_id = stores.id
join commissions on commissions.store_id = stores.id;

create view admin_transactions as
select transactions.*, terminal_id
from transactions
left join stores on stores.id = store_id;

create view admin_ledger as
select ledger_entries.*, terminal_id
from ledger_entries
left join stores on stores.id = store_id;

create view admin_late_confirmations as
select
  late.transaction_id, sale.store_id, terminal_id, client_ref, operator_code, target, sale.amount,
  late.provider_ref, sale.created_at as sold_at, late.created_at as confirmed_at,
  charge.created_at as charged_at
from late_confirmations as late
join admin_transactions as sale on sale.id = late.transaction_id
left join ledger_entries as charge
  on charge.transaction_id = late.transaction_id and charge.kind = 'late_charge';

create view admin_open_deletion_requests as
select request.id, store_id, terminal_id, name, contact_phone, email, balance, request.created_at
from deletion_requests as request
join admin_stores on admin_stores.id = store_id
where request.status = 'open';

-- The functions of the admin interface are exactly those that run with their owner's rights.
create view admin_functions as
select oid::regprocedure as signature
from pg_proc
where pronamespace = 'public'::regnamespace and prosecdef and prorettype <> 'trigger'::regtype
  and proowner = (select relowner from pg_class where oid = 'stores'::regclass);

do $$
begin
  execute format('revoke execute on function %s from public',
    (select string_agg(signature::text, ', ') from admin_functions));
end $$;

-- The database's owner calls this for the role that the panel and the command line connect as.
create function grant_admin_access(role_name name) returns void language plpgsql as $$
begin
  execute format('grant usage on schema public to %I', role_name);
  execute format('grant select, insert, update on settings to %I', role_name);
  execute format(
    'grant select, insert, update, delete on operators, packages, notifications to %I', role_name);
  execute format(
    'grant select on admin_stores, admin_transactions, admin_ledger, admin_late_confirmations,
      admin_open_deletion_requests to %I', role_name);
  execute format('grant execute on function %s to %I',
    (select string_agg(signature::text, ', ') from admin_functions), role_name);
end $$;

revoke execute on function grant_admin_access from public;
