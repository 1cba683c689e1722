import { ColumnNode, OperatorNode, ReferenceNode, sql, SqliteQueryCompiler, type BinaryOperationNode } from 'kysely';

import { withListAsParameter } from './listParameter';

function picksOrg({ leftOperand: left, operator }: BinaryOperationNode): boolean {
  const isOrg = ReferenceNode.is(left) && ColumnNode.is(left.column) && left.column.column.name === 'org_id';
  return isOrg && OperatorNode.is(operator) && operator.operator === '=';
}

export class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    if (!picksOrg(node)) {
      return super.visitBinaryOperation(
        withListAsParameter(node, (operator, values) => [
          operator,
          sql`(select value from json_each(${JSON.stringify(values)}))`,
        ]),
      );
    }
    // SQLite guesses that an indexed equality leaves ten rows, and so would walk all of an organisation's devices to
    // find one by its id. This tells it that an organisation can hold many.
    this.append('likelihood(');
    super.visitBinaryOperation(node);
    this.append(', 0.01)');
  }
}
