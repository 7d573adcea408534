export const privacy = `
create table "deletionRequests" (
  id text not null primary key,
  "utilityId" text not null references utilities (id),
  "customerId" text not null references customers (id),
  source text not null,
  state text not null,
  "requestedAt" text not null,
  "closedAt" text
);
create index deletion_requests_state on "deletionRequests" (state, "utilityId");
create index deletion_requests_customer on "deletionRequests" ("customerId");

create table erasures (
  id text not null primary key,
  "utilityId" text,
  kind text not null,
  "subjectId" text not null,
  "erasedAt" text not null,
  "isFinished" integer not null
);
create index erasures_unfinished on erasures ("isFinished");

create table "doomedPhotos" (
  id text not null primary key,
  "utilityId" text not null
);

create index photos_age on photos ("createdAt", id);
create index readings_photo on readings ("photoKey") where "photoKey" is not null;
`;
