import type { Message } from '@saathi/core/chat/schemas'
import { type SQL, sql } from 'drizzle-orm'
import { PgDialect } from 'drizzle-orm/pg-core'
import { audienceOf, mayWrite } from './access'
import { type Db, only } from './db'

export type NewMessage = Omit<Message, 'seq' | 'actingForWardId' | 'createdAt'> & {
  /** The sender's message that must already be stored. */
  afterClientId?: string
}

export type StoreResult =
  | {
      outcome: 'stored'
      id: string
      seq: number
      actingForWardId: string | null
      audience: string[]
    }
  | { outcome: 'repeated'; id: string; seq: number }
  | { outcome: 'not_found' | 'frozen' | 'out_of_turn' }

/**
 * Checks, numbers and stores a batch. Channels are locked in the order of their ids, which rules
 * out deadlocks, and stay locked until the commit, so `seq` is also the order of commits.
 */
const STORE: SQL = sql`
  with sent as (
    select * from rows from (json_to_recordset(${sql.placeholder('batch')}::json) as (
      id uuid, "channelId" uuid, "senderId" uuid, "clientId" uuid, "afterClientId" uuid,
      kind text, text text
    )) with ordinality as s(id, channel_id, sender_id, client_id, after_id, kind, text, place)
  ), writer as materialized (
    select w.channel_id, w.sender_id,
      (select m.profile_id from channel_members m
        where m.channel_id = w.channel_id and m.user_id = w.sender_id) as profile_id,
      ${mayWrite(sql`w.sender_id`, sql`w.channel_id`)} as may_write,
      ${audienceOf(sql`w.sender_id`, sql`w.channel_id`)} as audience
    from (select distinct channel_id, sender_id from sent) w
  ), judged as materialized (
    select s.*, w.audience, nullif(w.profile_id, s.sender_id) as ward_id,
      earlier.id as earlier_id, earlier.seq as earlier_seq,
      case
        when earlier.id is not null then 'repeated'
        when w.profile_id is null then 'not_found'
        when not w.may_write then 'frozen'
        when s.after_id is not null and (select true from messages m
          where m.sender_id = s.sender_id and m.client_id = s.after_id) is null then 'out_of_turn'
        else 'stored'
      end as outcome
    from sent s
    join writer w using (channel_id, sender_id)
    left join lateral (select m.id, m.seq from messages m
      where m.sender_id = s.sender_id and m.client_id = s.client_id limit 1) earlier on true
  ), locked as materialized (
    select c.id, c.last_seq, wanted.added
    from (select channel_id, count(*)::int as added from judged
      where outcome = 'stored' group by channel_id order by channel_id) wanted,
    lateral (select id, last_seq from channels where id = wanted.channel_id for no key update) c
  ), counted as (
    update channels c set last_seq = l.last_seq + l.added from locked l where c.id = l.id
  ), numbered as materialized (
    select j.*, case when j.outcome = 'stored' then l.last_seq
      + row_number() over (partition by j.channel_id, j.outcome order by j.place) end as seq
    from judged j left join locked l on l.id = j.channel_id
  ), stored as (
    insert into messages
      (channel_id, seq, id, sender_id, acting_for_ward_id, client_id, kind, text, created_at)
    select channel_id, seq, id, sender_id, ward_id, client_id, kind, text,
      ${sql.placeholder('createdAt')}::timestamptz
    from numbered where seq is not null
  )
  select json_agg(case
    when seq is not null then json_build_object(
      'outcome', outcome, 'id', id, 'seq', seq, 'actingForWardId', ward_id, 'audience', audience)
    when outcome = 'repeated' then json_build_object(
      'outcome', outcome, 'id', earlier_id, 'seq', earlier_seq)
    when outcome = 'stored' then json_build_object('outcome', 'not_found')
    else json_build_object('outcome', outcome)
  end order by place) as results from numbered`

export type MessageStore = (batch: NewMessage[], createdAt: string) => Promise<StoreResult[]>

/** One statement and one commit for each batch, in which no sender may repeat a `clientId`. */
export function createMessageStore(db: Db): MessageStore {
  const query = new PgDialect().sqlToQuery(STORE)
  const statement = db._.session.prepareQuery(query, undefined, 'store_messages', false)
  return async (batch, createdAt) => {
    const answer = await statement.execute({ batch: JSON.stringify(batch), createdAt })
    return only((answer as { rows: { results: StoreResult[] }[] }).rows).results
  }
}
