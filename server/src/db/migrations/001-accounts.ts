export const accounts = `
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
  role text,
  active integer not null,
  "createdAt" text not null
);
create index users_utility on users ("utilityId");

create table sessions (
  "tokenHash" text not null primary key,
  "userId" text not null references users (id),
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
