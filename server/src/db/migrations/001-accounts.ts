export const accounts = `
create table installation (
  single integer not null primary key,
  id text not null,
  "isDemo" integer not null
);

create table utilities (
  id text not null primary key,
  name text not null,
  timezone text not null,
  "latePenalty" bigint not null,
  "dueDay" integer not null,
  "firstPeriod" text not null,
  "hasWhatsapp" integer not null,
  "hasQris" integer not null,
  revision bigint not null,
  "closedAt" text,
  "createdAt" text not null
);

create table users (
  id text not null primary key,
  "utilityId" text references utilities (id),
  name text not null,
  email text unique,
  "invitedEmail" text,
  role text,
  active integer not null,
  "erasedAt" text,
  "createdAt" text not null
);
create index users_utility on users ("utilityId");
create index users_invited on users ("invitedEmail");

create table sessions (
  "tokenHash" text not null primary key,
  "userId" text not null references users (id),
  "expiresAt" text not null
);
create index sessions_user on sessions ("userId");

create table passkeys (
  id text not null primary key,
  "userId" text not null references users (id),
  "credentialId" text not null unique,
  "publicKey" text not null,
  counter bigint not null,
  "createdAt" text not null,
  "lastUsedAt" text
);
create index passkeys_user on passkeys ("userId");

create table "signInCodes" (
  "addressHash" text not null primary key,
  "codeHash" text not null,
  guesses integer not null,
  sent integer not null,
  "sentAt" text not null
);

create table tickets (
  hash text not null primary key,
  "expiresAt" text not null
);

create table requests (
  id text not null primary key,
  "utilityId" text not null,
  "customerId" text,
  fingerprint text
);
create index requests_customer on requests ("customerId");
`;
