import {type Migration, sql} from 'kysely';

export const createTables: Migration = {
  async up(database) {
    await sql`
      create table libraries (
        id uuid primary key,
        recovery_key_hash text not null unique,
        last_revision bigint not null default 0,
        last_commit_id text not null,
        used_bytes bigint not null default 0
      );

      create table devices (
        id text primary key,
        library_id uuid not null references libraries on delete cascade,
        name text not null,
        token_hash text not null unique,
        has_current_recovery_key boolean not null default true,
        created_at timestamptz not null default now(),
        last_seen_at timestamptz not null default now()
      );
      create index on devices (library_id);

      create table commits (
        library_id uuid not null references libraries on delete cascade,
        id text not null,
        primary key (library_id, id)
      );

      create table records (
        library_id uuid not null references libraries on delete cascade,
        type text collate "C" not null,
        id text collate "C" not null,
        revision bigint not null,
        updated_at text not null,
        purged boolean not null,
        file_hashes text[] not null,
        -- jsonb cannot hold U+0000 or a lone surrogate, and users' text can.
        data_json text not null,
        device_id text not null,
        earlier_writes jsonb not null,
        primary key (library_id, id, type)
      );
      create unique index on records (library_id, revision);

      create table files (
        library_id uuid not null references libraries on delete cascade,
        sha256 text not null,
        size_bytes bigint not null,
        released_at timestamptz not null default now(),
        primary key (library_id, sha256)
      );
    `.execute(database);
  },
};
