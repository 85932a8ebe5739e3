// Encodes statements as JavaScript, for engines that cannot compile WebAssembly.
import {INTEGER_FUNCTIONS, isConstant} from './expressions.js';

const VIEW_NAMES = {1: 'bytes', 2: 'halfwords', 4: 'words'};

const OPERATOR_TEMPLATES = {
    add: (left, right) => `(${left} + ${right} | 0)`,
    subtract: (left, right) => `(${left} - ${right} | 0)`,
    multiply: (left, right) => `Math.imul(${left}, ${right})`,
    divideUnsigned: (left, right) => `((${left} >>> 0) / (${right} >>> 0) | 0)`,
    and: (left, right) => `(${left} & ${right})`,
    or: (left, right) => `(${left} | ${right})`,
    xor: (left, right) => `(${left} ^ ${right})`,
    shiftLeft: (value, amount) => `(${value} << ${amount})`,
    shiftRight: (value, amount) => `(${value} >>> ${amount} | 0)`,
    shiftRightSigned: (value, amount) => `(${value} >> ${amount})`,
    isEqual: (left, right) => `(${left} === ${right} ? 1 : 0)`,
    isNotEqual: (left, right) => `(${left} !== ${right} ? 1 : 0)`,
    isLess: (left, right) => `(${left} < ${right} ? 1 : 0)`,
    isAtLeast: (left, right) => `(${left} >= ${right} ? 1 : 0)`,
    isLessUnsigned: (left, right) => `(${left} >>> 0 < ${right} >>> 0 ? 1 : 0)`,
    isAtLeastUnsigned: (left, right) => `(${left} >>> 0 >= ${right} >>> 0 ? 1 : 0)`,
    select: (condition, whenTrue, whenFalse) => `(${condition} ? ${whenTrue} : ${whenFalse})`,
};

const openLoops = [];

const getLocalName = (index) => `local${index}`;
const encodeElement = ({byteCount, base}, offset) => `${VIEW_NAMES[byteCount]}[${base} + ${encodeNode(offset)} >> ${byteCount >> 1}]`;
const encodeStatements = (statements) => statements.map(encodeNode).join('\n');

const NODE_ENCODERS = {
    local: getLocalName,
    setLocal: (index, value) => `${getLocalName(index)} = ${encodeNode(value)};`,
    load: encodeElement,
    store: (access, offset, value) => `${encodeElement(access, offset)} = ${encodeNode(value)};`,
    call: (name, operands) => `${name}(${operands.map(encodeNode)})`,
    callIndirect: (tableName, index, operand) => `${tableName}[${encodeNode(index)}](${encodeNode(operand)})`,
    discard: (value) => `${encodeNode(value)};`,
    return: (value) => `return ${encodeNode(value)};`,
    sequence: encodeStatements,
    if: (condition, statements, elseStatements) =>
        `if (${encodeNode(condition)}) {${encodeStatements(statements)}} else {${encodeStatements(elseStatements ?? [])}}`,
    loop: (label, statements) => {
        const depth = openLoops.push(label) - 1;
        const body = encodeStatements(statements);

        openLoops.pop();

        return `loop${depth}: for (;;) {${body} break;}`;
    },
    branch: (label) => `continue loop${openLoops.lastIndexOf(label)};`,
};

const encodeNode = (node) => {
    if (isConstant(node)) {
        return `(${node | 0})`;
    }

    const {kind, first, second, third} = node;

    if (kind in NODE_ENCODERS) {
        return NODE_ENCODERS[kind](first, second, third);
    }

    const operands = [first, second, third].filter((operand) => operand !== null).map(encodeNode);

    return kind in INTEGER_FUNCTIONS ? `${kind}(${operands})` : OPERATOR_TEMPLATES[kind](...operands);
};

const encodeFunction = ({name, parameterCount, localCount, statements}) => {
    const names = Array.from({length: parameterCount + localCount}, (_, index) => getLocalName(index));
    const declarations = names.slice(parameterCount).map((localName) => `let ${localName} = 0;`);

    return `const ${name} = (${names.slice(0, parameterCount)}) => {${declarations.join('')}\n${encodeStatements(statements)}\nreturn 0;};`;
};

/** Returns the compiled `functions`, by name. `imports` has the functions and tables that they call. Only loops can be the targets of their branches. */
export const compileToJavaScript = ({bytes, halfwords, words}, imports, functions) => {
    const bindings = {bytes, halfwords, words, ...INTEGER_FUNCTIONS, ...imports};
    const source = [`const {${Object.keys(bindings)}} = bindings;`, ...functions.map(encodeFunction), `return {${functions.map(({name}) => name)}};`];

    // eslint-disable-next-line no-new-func -- The source holds only names from this core's own code, and numbers.
    return new Function('bindings', source.join('\n'))(bindings);
};
