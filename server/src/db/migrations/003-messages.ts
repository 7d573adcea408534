export const messages = `
create table messages (
  id text not null primary key,
  "utilityId" text not null,
  kind text not null,
  "customerId" text,
  "billId" text,
  "paymentId" text,
  status text not null default 'queued',
  attempts integer not null default 0,
  "nextAttemptAt" text not null,
  "createdAt" text not null
);
create index messages_due on messages (status, "nextAttemptAt");
create index messages_customer on messages ("customerId");
`;
