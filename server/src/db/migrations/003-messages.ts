export const messages = `
create table messages (
  id text not null primary key,
  "utilityId" text not null,
  kind text not null,
  "customerId" text,
  "billId" text,
  "paymentId" text,
  reply text,
  "toNumber" text,
  status text not null default 'queued',
  problem text,
  "problemCode" text,
  attempts integer not null default 0,
  "refusedAttempt" integer not null default 0,
  failures integer not null default 0,
  "nextAttemptAt" text not null,
  "templateAt" text,
  "createdAt" text not null
);
create index messages_due on messages (status, "utilityId", "nextAttemptAt", id);
create index messages_customer on messages ("customerId");
create index messages_replies on messages ("toNumber", "createdAt") where "toNumber" is not null;
create index messages_templates on messages ("utilityId", "templateAt", "customerId")
  where "templateAt" is not null;

create table inbound (
  id text not null primary key,
  "utilityId" text not null,
  "messageHash" text not null unique,
  "fromNumber" text not null,
  intent text not null,
  "mediaId" text,
  "photoKey" text,
  "customerId" text,
  "suggestedCustomerId" text,
  "readingId" text,
  state text,
  reason text,
  "refusalCode" text,
  attempts integer not null default 0,
  "nextAttemptAt" text,
  "receivedAt" text not null
);
create index inbound_due on inbound ("nextAttemptAt") where "nextAttemptAt" is not null;
create index inbound_sender on inbound ("fromNumber", "receivedAt");
create index inbound_state on inbound ("utilityId", state, "receivedAt");
create index inbound_customer on inbound ("customerId");

create table "whatsappAccounts" (
  "utilityId" text not null primary key references utilities (id),
  "phoneNumberId" text not null,
  "accessToken" text not null,
  "appSecret" text not null,
  "verifyToken" text not null,
  "dailyLimit" integer not null,
  "consentAt" text not null
);

create table "qrisAccounts" (
  "utilityId" text not null primary key references utilities (id),
  provider text not null,
  "merchantId" text not null,
  "storeId" text not null,
  "terminalId" text not null,
  "clientId" text not null,
  "clientSecret" text not null,
  "privateKey" text not null,
  "providerPublicKey" text not null
);

create table "qrCodes" (
  "paymentId" text not null primary key references payments (id),
  "utilityId" text not null,
  reference text not null unique,
  "providerReference" text,
  "qrString" text,
  "expiresAt" text not null,
  "nextCheckAt" text
);
create index qr_codes_due on "qrCodes" ("nextCheckAt") where "nextCheckAt" is not null;
create index qr_codes_provider on "qrCodes" ("providerReference");

create table "qrisMismatches" (
  id text not null primary key,
  "utilityId" text not null,
  kind text not null,
  "paymentId" text,
  reference text not null,
  amount double precision,
  "createdAt" text not null,
  "dismissedAt" text
);
create index photos_repeats on photos (sha256);
`;
