export const ledger = `
create table tariffs (
  id text not null primary key,
  "utilityId" text not null references utilities (id),
  name text not null,
  "adminFee" bigint not null,
  blocks text not null,
  active integer not null
);
create index tariffs_utility on tariffs ("utilityId");

create table customers (
  id text not null primary key,
  "utilityId" text not null references utilities (id),
  "customerNo" text not null,
  "customerKey" text,
  name text not null,
  whatsapp text not null,
  address text not null,
  "meterNo" text not null,
  "searchText" text not null,
  "walkingKey" text not null,
  "payToken" text unique,
  "optedOutAt" text,
  "tariffId" text not null references tariffs (id),
  status text not null,
  "initialReading" bigint not null,
  "meterDigits" integer not null,
  "openingBalance" bigint not null,
  "addedIn" text not null,
  "activeSince" text not null,
  "erasedAt" text,
  "deletedAt" text,
  "createdAt" text not null
);
create unique index customers_number on customers ("utilityId", "customerKey");
create index customers_status on customers ("utilityId", status, id);
create index customers_search on customers ("utilityId", "searchText", id);
create index customers_whatsapp on customers (whatsapp);

create table standings (
  "customerId" text not null primary key references customers (id),
  "utilityId" text not null,
  revision bigint not null,
  balance bigint not null,
  "flaggedBillId" text,
  account text not null
);
create index standings_revision on standings ("utilityId", revision, "customerId");

create table meters (
  "customerId" text not null primary key references customers (id),
  "utilityId" text not null,
  state text not null
);

create table events (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text not null references customers (id),
  seq integer not null,
  type text not null,
  date text not null,
  "meterStartReading" bigint,
  "oldMeterFinalReading" bigint,
  "oldMeterDigits" integer not null,
  note text not null,
  "createdBy" text,
  "createdAt" text not null
);
create index events_customer on events ("customerId");

create table photos (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text,
  sha256 text not null,
  width integer not null,
  height integer not null,
  "ocrValue" bigint,
  "ocrConfidence" double precision,
  "ocrWindow" text,
  "createdAt" text not null
);
create index photos_customer on photos ("customerId");

create table readings (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text not null references customers (id),
  period text not null,
  value bigint not null,
  "previousValue" bigint not null,
  "carriedM3" bigint not null,
  "usageM3" bigint not null,
  "meterId" text,
  rollover integer not null,
  "photoKey" text,
  source text not null,
  "ocrValue" bigint,
  "ocrConfidence" double precision,
  state text not null,
  "reviewReasons" text not null,
  note text not null,
  "takenBy" text,
  "takenAt" text not null,
  "reviewedBy" text,
  "reviewedAt" text
);
create index readings_customer on readings ("customerId", period);
create index readings_state on readings ("utilityId", state, period);
create unique index readings_one_live on readings ("customerId", period, state) where state <> 'rejected';

create table bills (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text not null references customers (id),
  seq integer not null,
  period text not null,
  "coversFrom" text not null,
  basis text not null,
  "readingId" text,
  tariff text not null,
  "usageM3" bigint not null,
  "usageAmount" bigint not null,
  "adminFee" bigint not null,
  penalties text not null,
  "penaltyAmount" bigint not null,
  charge bigint not null,
  "arrearsAmount" bigint not null,
  total bigint not null,
  remaining bigint not null,
  status text not null,
  "sendStatus" text not null,
  "dueDate" text not null,
  "issuedOn" text not null,
  "issuedAt" text not null
);
create unique index bills_one_a_month on bills ("customerId", period);
create index bills_period on bills ("utilityId", period, "sendStatus", status);
create index bills_issued on bills ("utilityId", "issuedOn", charge);

create table "billChanges" (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text not null references customers (id),
  "billId" text not null,
  kind text not null,
  "chargeBefore" bigint not null,
  "chargeAfter" bigint not null,
  note text not null,
  "createdBy" text,
  "createdAt" text not null
);
create index bill_changes_customer on "billChanges" ("customerId");

create table payments (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text not null references customers (id),
  seq integer,
  "billId" text,
  amount bigint not null check (amount > 0),
  method text not null,
  "gatewayRef" text,
  wallet text,
  status text not null,
  covered text not null,
  "balanceAfter" bigint,
  "receivedBy" text,
  "paidOn" text,
  "paidAt" text,
  "reversedAt" text,
  "createdAt" text not null
);
create index payments_customer on payments ("customerId");
create index payments_paid on payments ("utilityId", "paidOn", method, "receivedBy", amount);

create table entries (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text not null references customers (id),
  seq integer not null,
  kind text not null,
  amount bigint not null,
  reason text not null,
  "paymentId" text unique,
  "billId" text unique,
  day text not null,
  "createdBy" text,
  "createdAt" text not null
);
create index entries_customer on entries ("customerId");
create index entries_day on entries ("utilityId", day);

create table "billingRuns" (
  id text not null primary key,
  "utilityId" text not null references utilities (id),
  period text not null,
  status text not null,
  cursor text not null,
  "customersDone" integer not null,
  "customersTotal" integer not null,
  "startedAt" text not null,
  "finishedAt" text
);
create unique index billing_runs_one_a_month on "billingRuns" ("utilityId", period);

create table "runFailures" (
  "runId" text not null references "billingRuns" (id),
  "customerId" text not null references customers (id),
  "utilityId" text not null,
  code text not null,
  primary key ("runId", "customerId")
);
`;
