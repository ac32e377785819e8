/** Test-only triggers that record every row version, independently of the server's change log. */

import { groupBy } from '../../domain/collections';

const RECORDED_TABLES = ['racers', 'member_cards', 'entries', 'picks', 'results'];

export function installRowHistory(track) {
  const triggers = RECORDED_TABLES.map(
    (table) => `create trigger record_row_version after insert or update or delete on ${table}
      for each row execute function record_row_version();`,
  );
  return track.sql(`
    create table row_versions (
      sequence serial, table_name text, row_id text, revision int, user_id uuid,
      old_row jsonb, new_row jsonb);
    create function record_row_version() returns trigger language plpgsql security definer as $$
    begin
      insert into row_versions (table_name, row_id, revision, user_id, old_row, new_row) values (
        tg_table_name, coalesce(new.id, old.id),
        coalesce(new.revision, (select revision from events where id = old.event_id)),
        acting_user(), to_jsonb(old) - 'stamps', to_jsonb(new) - 'stamps');
      return null;
    end $$;
    ${triggers.join('')}`);
}

export async function readRowHistory(track) {
  const versions = await track.sql(`
    select table_name as "table", row_id as "rowId", revision, user_id as "userId",
      old_row as "oldRow", new_row as "newRow"
    from row_versions order by sequence`);
  const versionsByRow = groupBy(versions, ({ table, rowId }) => `${table} ${rowId}`);
  return {
    staffVersions: versions.filter(({ userId }) => userId !== null),
    findRowAtRevision(table, rowId, revision) {
      const rowVersions = versionsByRow.get(`${table} ${rowId}`);
      return rowVersions?.findLast((version) => version.revision <= revision)?.newRow;
    },
  };
}
