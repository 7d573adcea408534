import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  IdentifierNode,
  OnNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  ReferenceNode,
  TableNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';
import type { DeleteQueryNode, InsertQueryNode, JoinNode, KyselyPlugin, OperationNode } from 'kysely';
import type { QueryId, SelectQueryNode, UpdateQueryNode } from 'kysely';
import type { Driver } from './database';

/** Rewrites a query so that each table in it, joins and subqueries too, holds one utility's rows only. */
class UtilityFilter extends OperationNodeTransformer {
  constructor(
    private readonly utilityId: string,
    private readonly driver: Driver,
  ) {
    super();
  }

  protected override transformSelectQuery(original: SelectQueryNode, queryId?: QueryId): SelectQueryNode {
    const node = super.transformSelectQuery(original, queryId);
    return { ...node, where: this.narrowWhere(node.where, node.from?.froms ?? []) };
  }

  protected override transformUpdateQuery(original: UpdateQueryNode, queryId?: QueryId): UpdateQueryNode {
    const node = super.transformUpdateQuery(original, queryId);
    return { ...node, where: this.narrowWhere(node.where, [node.table, ...(node.from?.froms ?? [])]) };
  }

  protected override transformDeleteQuery(original: DeleteQueryNode, queryId?: QueryId): DeleteQueryNode {
    const node = super.transformDeleteQuery(original, queryId);
    return {
      ...node,
      where: this.narrowWhere(node.where, [...node.from.froms, ...(node.using?.tables ?? [])]),
    };
  }

  protected override transformJoin(original: JoinNode, queryId?: QueryId): JoinNode {
    const node = super.transformJoin(original, queryId);
    const on = this.narrow(node.on?.on, [node.table]);
    return { ...node, on: on && OnNode.create(on) };
  }

  protected override transformInsertQuery(original: InsertQueryNode, queryId?: QueryId): InsertQueryNode {
    const node = super.transformInsertQuery(original, queryId);
    const { columns = [], values, onConflict } = node;
    if (!values || !ValuesNode.is(values) || columns.some(({ column }) => column.name === 'utilityId')) {
      throw new Error('A scoped insert takes plain values, and sets utilityId itself.');
    }
    const rows = values.values.map((row) =>
      PrimitiveValueListNode.is(row)
        ? PrimitiveValueListNode.create([...row.values, this.utilityId])
        : ValueListNode.create([...row.values, ValueNode.create(this.utilityId)]),
    );
    return {
      ...node,
      columns: [...columns, ColumnNode.create('utilityId')],
      values: ValuesNode.create(rows),
      onConflict: onConflict?.updates
        ? { ...onConflict, updateWhere: this.narrowWhere(onConflict.updateWhere, [node.into]) }
        : onConflict,
    };
  }

  private narrowWhere(where: WhereNode | undefined, sources: Sources): WhereNode | undefined {
    const condition = this.narrow(where?.where, sources);
    return condition && WhereNode.create(condition);
  }

  private narrow(condition: OperationNode | undefined, sources: Sources): OperationNode | undefined {
    let narrowed: OperationNode | undefined = condition && ParensNode.create(condition);
    for (const source of sources) {
      const filter = source && this.filterFor(source);
      if (filter) narrowed = narrowed ? AndNode.create(narrowed, filter) : filter;
    }
    return narrowed;
  }

  /** A subquery needs none: it has been filtered within. */
  private filterFor(source: OperationNode): OperationNode | undefined {
    const [table, alias] = AliasNode.is(source) ? [source.node, source.alias] : [source, undefined];
    if (!TableNode.is(table)) return undefined;
    const { name } = table.table.identifier;
    const column = ReferenceNode.create(
      ColumnNode.create(name === 'utilities' ? 'id' : 'utilityId'),
      TableNode.create(alias && IdentifierNode.is(alias) ? alias.name : name),
    );
    const filter = BinaryOperationNode.create(
      column,
      OperatorNode.create('='),
      ValueNode.create(this.utilityId),
    );
    return name === 'utilities' ? filter : this.driver.unselective(filter);
  }
}

type Sources = readonly (OperationNode | undefined)[];

export function utilityFilter(utilityId: string, driver: Driver): KyselyPlugin {
  const filter = new UtilityFilter(utilityId, driver);
  return {
    transformQuery: ({ node, queryId }) => filter.transformNode(node, queryId),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
