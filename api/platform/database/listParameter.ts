import {
  OperationNodeTransformer,
  OperatorNode,
  PrimitiveValueListNode,
  type BinaryOperationNode,
  type ComparisonOperator,
  type KyselyPlugin,
  type RawBuilder,
} from 'kysely';

type ListSyntax = (operator: 'in' | 'not in', values: readonly unknown[]) => [ComparisonOperator, RawBuilder<unknown>];

/** Sends the list of an `in` as one parameter, so that it may be empty or huge and its statement is prepared once. */
export function listAsOneParameter(syntax: ListSyntax): KyselyPlugin {
  const transformer = new (class extends OperationNodeTransformer {
    protected override transformBinaryOperation(node: BinaryOperationNode): BinaryOperationNode {
      const name = OperatorNode.is(node.operator) && node.operator.operator;
      if ((name !== 'in' && name !== 'not in') || !PrimitiveValueListNode.is(node.rightOperand)) {
        return super.transformBinaryOperation(node);
      }
      const [operator, list] = syntax(name, node.rightOperand.values);
      return { ...node, operator: OperatorNode.create(operator), rightOperand: list.toOperationNode() };
    }
  })();
  return {
    transformQuery: ({ node }) => transformer.transformNode(node),
    transformResult: async ({ result }) => result,
  };
}
