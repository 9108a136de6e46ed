-- A sample deployment. Every operator and biller is invented.

insert into settings (locale, currency, time_zone, support_url, admin_email, deposit_instructions)
values (
  'en-MX', 'MXN', 'America/Mexico_City', 'https://support.example/chat', 'admin@distributor.example',
  'Deposit or transfer to account 0000 1111 2222, with your terminal ID as the reference.'
);

insert into operators
  (code, name, kind, min_amount, max_amount, preset_amounts, commission_rate, supports_lookup)
values
  ('AURA', 'Aura', 'mobile', 10, 500, '{20,30,50,100,150,200}', 0.055, false),
  ('BRISA', 'Brisa Móvil', 'mobile', 10, 300, '{10,20,30,50,100,200}', 0.06, false),
  ('COLIBRI', 'Colibrí', 'mobile', 20, 1000, '{20,50,100,200,300,500}', 0.05, false),
  ('NOPAL', 'Nopal Cel', 'mobile', 10, 500, '{15,30,60,120}', 0.07, false),
  ('AGUA', 'Agua Clara', 'biller', 20, 5000, '{}', 0.01, true),
  ('CABLE', 'Cable Cometa', 'biller', 50, 3000, '{}', 0.015, true),
  ('GAS', 'Gas Fogón', 'biller', 50, 5000, '{}', 0.01, false),
  ('LUZ', 'Luz del Valle', 'biller', 20, 10000, '{}', 0.008, true);

insert into packages (operator_id, code, name, description, validity_days, price)
select operators.id, package.code, package.name, description, validity_days, price
from (values
  ('AURA', 'AURA-DAY', 'Aura Day', '500 MB · 100 minutes', 1, 15),
  ('AURA', 'AURA-WEEK', 'Aura Week', '2 GB · unlimited minutes', 7, 50),
  ('AURA', 'AURA-PLUS', 'Aura Plus', '5 GB · unlimited minutes', 15, 100),
  ('AURA', 'AURA-MONTH', 'Aura Month', '12 GB · unlimited minutes', 30, 200),
  ('BRISA', 'BRISA-SOCIAL', 'Brisa Social', '1 GB · 200 minutes', 3, 30),
  ('BRISA', 'BRISA-TOTAL', 'Brisa Total', '8 GB · unlimited minutes', 26, 150),
  ('COLIBRI', 'COLIBRI-TALK', 'Colibrí Talk', '300 MB · 1,000 minutes', 10, 60),
  ('COLIBRI', 'COLIBRI-MAX', 'Colibrí Max', '20 GB · unlimited minutes', 30, 299),
  ('NOPAL', 'NOPAL-DATA', 'Nopal Data', '4 GB · no minutes', 14, 79.50)
) as package (operator_code, code, name, description, validity_days, price)
join operators on operators.code = operator_code;
