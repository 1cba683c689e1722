import {
  OperatorNode,
  PrimitiveValueListNode,
  type BinaryOperationNode,
  type ComparisonOperator,
  type RawBuilder,
} from 'kysely';

type ListSyntax = (operator: 'in' | 'not in', values: readonly unknown[]) => [ComparisonOperator, RawBuilder<unknown>];

/** Makes the list of an `in` one parameter, so that it may be empty or huge and its statement is prepared once. */
export function withListAsParameter(node: BinaryOperationNode, syntax: ListSyntax): BinaryOperationNode {
  const name = OperatorNode.is(node.operator) && node.operator.operator;
  if ((name !== 'in' && name !== 'not in') || !PrimitiveValueListNode.is(node.rightOperand)) return node;
  const [operator, list] = syntax(name, node.rightOperand.values);
  return { ...node, operator: OperatorNode.create(operator), rightOperand: list.toOperationNode() };
}
