import { STRIP_ROWS } from '@saathi/core/search/rings'
import { type SQL, sql } from 'drizzle-orm'
import { type Db, isAnyOf } from './db'
import { EVERYONE, FIELDS, type Field, listSql, slotSql, UNLISTED } from './search/layout'

function positionSql({ codes, first }: Field, code: SQL): SQL {
  return sql`array_position(${sql.param(codes)}::text[], ${code}) + ${first - 1}::integer`
}

function positionsSql(field: Field, codes: SQL): SQL {
  return sql`array(select ${positionSql(field, sql`code`)} from unnest(${codes}) code)`
}

/** Writes the index rows of the accounts that `which` picks from `users u`. */
function insertRows(which: SQL): SQL {
  const role = sql`case when p.id = u.id then u.role else 'member' end`
  const shown = sql`case when ${role} = 'member' and not p.hide_disabilities then p.disabilities end`
  const strip = sql`floor(lat_cell / ${STRIP_ROWS}::real)::integer`
  return sql`
    insert into findable
      (slot, list, interests, traits, born, staleness, lat_cell, lng_cell, id, user_id)
    select ${slotSql(sql`list`, strip, sql`lng_cell`)} as slot,
      list, interests, traits, born, staleness, lat_cell, lng_cell, id, user_id
    from (
      select p.id, p.user_id, u.lat_cell, u.lng_cell,
        ${listSql(sql`u.country`, sql`0`)} as first_list,
        to_char(p.birth_date::timestamp, 'YYYYMMDD')::integer as born,
        date '2100-01-01' - u.active_on as staleness,
        ${positionsSql(FIELDS.interests, sql`p.interests`)}
          || ${positionsSql(FIELDS.disabilities, shown)}
          || array[${positionSql(FIELDS.gender, sql`p.gender`)}, ${positionSql(FIELDS.role, role)},
            ${positionSql(FIELDS.lookingFor, sql`p.looking_for`)}, ${EVERYONE}::integer] as positions
      from profiles p join users u on u.id = p.user_id join accounts a on a.id = u.id
      where ${which} and a.status = 'active' and not u.paused and p.removed_at is null
      offset 0
    ) profile,
    lateral (
      select coalesce(bit_or(1::bigint << at) filter (where at < 64), 0) as interests,
        bit_or(1::bigint << at - 64) filter (where at >= 64 and at <> ${EVERYONE}) as traits,
        array_agg(first_list + at) filter (where at <> all(${sql.param(UNLISTED)}::integer[])) as lists
      from unnest(positions) at
    ) bits,
    unnest(lists) list
    order by slot`
}

/** Brings the search index in step with these accounts and their wards. */
export async function syncFindable(tx: Db, ...userIds: string[]): Promise<void> {
  await tx.execute(sql`delete from findable where ${isAnyOf(sql`user_id`, userIds)}`)
  await tx.execute(insertRows(isAnyOf(sql`u.id`, userIds)))
}

/** Writes the whole search index anew, after profiles were loaded in bulk. Searches wait for it. */
export async function rebuildFindable(db: Db): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`truncate findable`)
    // Building an index once is many times faster than growing it row by row.
    const { rows: indexes } = await tx.execute<{ name: string; definition: string }>(sql`
      select indexrelid::regclass::text as name, pg_get_indexdef(indexrelid) as definition
      from pg_index where indrelid = 'findable'::regclass`)
    for (const { name } of indexes) await tx.execute(sql`drop index ${sql.identifier(name)}`)
    await tx.execute(insertRows(sql`true`))
    for (const { definition } of indexes) await tx.execute(sql.raw(definition))
  })
  await db.execute(sql`vacuum analyze findable`)
}
