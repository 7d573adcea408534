export const round = `
create table "roundMarks" (
  id text not null primary key,
  "utilityId" text not null,
  revision bigint not null,
  "createdAt" text not null
);
create index round_marks_age on "roundMarks" ("utilityId", "createdAt");
`;
