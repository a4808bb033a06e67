import type { Entity, RecordOf } from '@class-notes/shared/records';
import { nextEditTime } from '@class-notes/shared/sync';
import type { AccountWrite } from '../db/accountWrite';

export const keyOf = (entity: Entity, id: string): string => `${entity} ${id}`;

/** The records that one push reads and writes, each read at most once. */
export class Batch {
  readonly written = new Set<string>();
  private readonly known = new Map<string, RecordOf<Entity> | undefined>();

  constructor(readonly account: AccountWrite) {}

  async get<E extends Entity>(entity: E, id: string): Promise<RecordOf<E> | undefined> {
    const key = keyOf(entity, id);
    if (!this.known.has(key)) this.known.set(key, await this.account.get(entity, id));
    return this.known.get(key) as RecordOf<E> | undefined;
  }

  async put<E extends Entity>(entity: E, record: RecordOf<E>): Promise<void> {
    const key = keyOf(entity, record.id);
    this.known.set(key, await this.account.put(entity, record));
    this.written.add(key);
  }

  /** The server's own change. It outranks only the edit that it corrects, so a retry of that is ignored. */
  amend<E extends Entity>(entity: E, record: RecordOf<E>, fields: Partial<RecordOf<E>>): Promise<void> {
    return this.put(entity, { ...record, ...fields, updatedAt: nextEditTime(0, record.updatedAt) });
  }

  /** Reads no bodies, which for a PDF hold all its text. */
  childrenOf(
    parentId: string,
    entities: Entity[],
    state: 'live' | 'deleted',
  ): Promise<{ entity: Entity; id: string }[]> {
    return this.account.db
      .selectFrom('records')
      .select(['entity', 'id'])
      .where((is) => is.and({ userId: this.account.userId, parentId }))
      .where('entity', 'in', entities)
      .where('deletedAt', state === 'live' ? 'is' : 'is not', null)
      .orderBy('id')
      .execute();
  }
}
