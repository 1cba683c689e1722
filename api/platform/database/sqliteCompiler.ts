import { ColumnNode, OperatorNode, ReferenceNode, SqliteQueryCompiler, type BinaryOperationNode } from 'kysely';

/**
 * SQLite guesses that an indexed equality leaves ten rows, and so would walk all of an organisation's devices to find
 * one by its id. This tells it that an organisation can hold many.
 */
export class OrgAwareCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand: left, operator } = node;
    const isOrg = ReferenceNode.is(left) && ColumnNode.is(left.column) && left.column.column.name === 'org_id';
    if (!isOrg || !OperatorNode.is(operator) || operator.operator !== '=') return super.visitBinaryOperation(node);
    this.append('likelihood(');
    super.visitBinaryOperation(node);
    this.append(', 0.01)');
  }
}
