// jsep parses the text. Only the arithmetic listed here is ever done with it.
import jsep from 'jsep';

type Evaluate = (values: number[]) => number;

const OPERATORS = new Map<string, (left: number, right: number) => number>([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  // Infinity could pass unnoticed through `min`, or through a second division.
  ['/', (left, right) => (right === 0 ? NaN : left / right)],
  ['%', (left, right) => left % right],
  ['**', Math.pow],
]);

const FUNCTIONS = new Map<string, (...values: number[]) => number>([
  ['abs', Math.abs],
  ['min', Math.min],
  ['max', Math.max],
  ['round', Math.round],
  ['sqrt', Math.sqrt],
  ['pow', Math.pow],
  ['exp', Math.exp],
  ['ln', Math.log],
  ['log10', Math.log10],
]);
const TAKE_ANY_NUMBER = ['min', 'max'];

export const FORMULA_PARTS = `numbers, + - * / ^, brackets, and ${[...FUNCTIONS.keys()].join(', ')}`;

function unsupported(): Error {
  return new Error(`Use only the inputs, ${FORMULA_PARTS}`);
}

function compileCall({ callee, arguments: given }: jsep.CallExpression, names: string[]): Evaluate {
  const name = String(callee.name);
  const apply = FUNCTIONS.get(name);
  if (!apply) throw unsupported();
  const fits = TAKE_ANY_NUMBER.includes(name) ? given.length >= apply.length : given.length === apply.length;
  if (!fits) throw new Error(`Give ${name} ${apply.length === 1 ? 'one number' : 'two numbers'}`);
  const parts = given.map((part) => compile(part, names));
  return (values) => apply(...parts.map((part) => part(values)));
}

function compileOperation(node: jsep.BinaryExpression, names: string[]): Evaluate {
  const apply = OPERATORS.get(node.operator);
  if (!apply) throw unsupported();
  // Spreadsheets read -a^2 one way, and textbooks the other.
  if (node.operator === '**' && node.left.type === 'UnaryExpression')
    throw new Error('A sign before a power can be read two ways. Write -(a^2) or pow(-a, 2)');
  if (node.operator === '/' && node.right.value === 0) throw new Error('This divides by zero');
  const left = compile(node.left, names);
  const right = compile(node.right, names);
  return (values) => apply(left(values), right(values));
}

function compile(expression: jsep.Expression, names: string[]): Evaluate {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal': {
      const { value } = node;
      if (typeof value !== 'number') throw unsupported();
      return () => value;
    }
    case 'Identifier': {
      const index = names.indexOf(node.name);
      if (index < 0) throw new Error(`"${node.name}" is not an input. Use ${names.join(', ')}`);
      return (values) => values[index];
    }
    case 'UnaryExpression': {
      if (node.operator !== '-' && node.operator !== '+') throw unsupported();
      const argument = compile(node.argument, names);
      return node.operator === '-' ? (values) => -argument(values) : argument;
    }
    case 'BinaryExpression':
      return compileOperation(node, names);
    case 'CallExpression':
      return compileCall(node, names);
    default:
      throw unsupported();
  }
}

/** The result takes the inputs' values in the order of `names`. Throws what is wrong with the text. */
export function compileFormula(text: string, names: string[]): Evaluate {
  return compile(jsep(text.replaceAll('^', '**')), names);
}

export function formulaProblem(text: string, names: string[]): string | undefined {
  try {
    compileFormula(text, names);
    return undefined;
  } catch (error) {
    return (error as Error).message;
  }
}
