// Derives the interpreter's handlers from the instruction descriptions. A handler is specialized to the decoded
// bits of an opcode, and reads the other fields from its `opcode` argument.
import {INTEGER_FUNCTIONS, createNode, extractBits, isConstant} from './expressions.js';
import {ARM_DECODED_BITS, describeArmInstruction} from './instructions/arm.js';
import {describeCondition} from './instructions/conditions.js';
import {THUMB_DECODED_BITS, describeThumbInstruction} from './instructions/thumb.js';
import {REGISTER} from './registers.js';

const {PC} = REGISTER;

const SOURCE_TEMPLATES = {
    add: (left, right) => `(${left} + ${right} | 0)`,
    subtract: (left, right) => `(${left} - ${right} | 0)`,
    multiply: (left, right) => `Math.imul(${left}, ${right})`,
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

const createSourceNode = (source) => createNode('source', source);

const toSource = (expression) => {
    if (isConstant(expression)) {
        return `(${expression | 0})`;
    }

    const {kind, first, second, third} = expression;

    if (kind === 'source') {
        return first;
    }

    const operands = [first, second, third].filter((operand) => operand !== null).map(toSource);

    return kind in INTEGER_FUNCTIONS ? `functions.${kind}(${operands})` : SOURCE_TEMPLATES[kind](...operands);
};

/** Runs `describe(cpu)` against a `cpu` that writes JavaScript, and returns the statements. */
const generateSource = (instructionSize, describe) => {
    const lines = [];
    let mayJump = false;

    const declareVariable = (source) => {
        const name = `value${lines.length}`;

        lines.push(`const ${name} = ${source};`);

        return createSourceNode(name);
    };

    const setRegister = (register, value) => {
        const assignment = `registers[${toSource(register)}] = ${toSource(value)};`;
        const jump = `target = ${toSource(value)}; isJump = true;`;

        if (isConstant(register)) {
            lines.push(register === PC ? jump : assignment);
        } else {
            lines.push(`if (${toSource(register)} === ${PC}) {${jump}} else {${assignment}}`);
        }

        mayJump ||= register === PC || !isConstant(register);
    };

    const load = (addressSource, byteCount, isSequential) => declareVariable(`bus.accessData(${addressSource}, ${byteCount}, ${isSequential}, false, 0)`);

    const store = (addressSource, value, byteCount, isSequential) =>
        lines.push(`bus.accessData(${addressSource}, ${byteCount}, ${isSequential}, true, ${toSource(value)});`);

    const forEachRegister = (firstAddress, list, describeTransfer) => {
        lines.push(`for (let list = ${toSource(list)}, index = 0; list !== 0; list &= list - 1, index++) {`);
        lines.push(`const register = 31 - Math.clz32(list & -list), address = ${toSource(firstAddress)} + index * 4 | 0;`);
        describeTransfer(createSourceNode('register'), createSourceNode('index'));
        lines.push('}');
    };

    const cpu = {
        instructionSize,
        evaluate: (expression) => (isConstant(expression) ? expression : declareVariable(toSource(expression))),
        getRegister: (register) => declareVariable(`registers[${toSource(register)}]`),
        setRegister,
        returnValue: (value) => lines.push(`return ${toSource(value)};`),
        requireCondition: (conditionCode) => lines.push(`if (!${toSource(describeCondition(cpu, conditionCode))}) {return;}`),
        load: (address, byteCount) => load(toSource(address), byteCount, false),
        store: (address, value, byteCount) => store(toSource(address), value, byteCount, false),
        storeLocked: (address, value, byteCount) => lines.push(`bus.storeLocked(${toSource(address)}, ${toSource(value)}, ${byteCount});`),
        loadRegisters: (firstAddress, list) => forEachRegister(firstAddress, list, (register) => setRegister(register, load('address', 4, 'index > 0'))),
        storeRegisters: (firstAddress, list, getValue) =>
            forEachRegister(firstAddress, list, (register, index) => store('address', getValue(register, index), 4, 'index > 0')),
        idle: (cycleCount) => lines.push(`bus.idle(${cycleCount});`),
        idleForMultiplier: (roundCount, extraCycleCount) => lines.push(`bus.idleForMultiplier(${toSource(roundCount)}, ${extraCycleCount});`),
        branch: (target) => lines.push(`pipeline.branch(${toSource(target)});`),
        exchange: (target) => lines.push(`pipeline.exchange(${toSource(target)});`),
        callSystem: (name, ...operands) => declareVariable(`system.${name}(${operands.map(toSource)})`),
        callSystemIf: (condition, name) => condition !== 0 && lines.push(`if (${toSource(condition)}) {system.${name}();}`),
    };

    describe(cpu);

    return (mayJump ? ['let target = 0, isJump = false;', ...lines, 'if (isJump) {pipeline.jump(target);}'] : lines).join('\n');
};

const createBitReader = (opcode, decodedBits) => {
    const opcodeArgument = createSourceNode('opcode');

    return (lowBit, bitCount = 1) => extractBits(extractBits(~decodedBits, lowBit, bitCount) === 0 ? opcode : opcodeArgument, lowBit, bitCount);
};

/** `bindings` are the objects that generated code refers to: `{registers, bus, pipeline, system}`. */
export const createHandlerCompiler = (bindings) => {
    const handlersBySource = new Map();

    const compileHandler = (instructionSize, describe) => {
        const source = generateSource(instructionSize, describe);

        if (!handlersBySource.has(source)) {
            // eslint-disable-next-line no-new-func -- The source holds only the fixed text above and numbers.
            const createHandler = new Function('bindings', `const {functions, ${Object.keys(bindings)}} = bindings; return (opcode) => {${source}};`);

            handlersBySource.set(source, createHandler({...bindings, functions: INTEGER_FUNCTIONS}));
        }

        return handlersBySource.get(source);
    };

    return {
        compileGetter: (describeValue) => compileHandler(4, (cpu) => cpu.returnValue(describeValue(cpu))),
        compileArmHandler: (opcode) => compileHandler(4, (cpu) => describeArmInstruction(cpu, createBitReader(opcode, ARM_DECODED_BITS))),
        compileThumbHandler: (opcode) => compileHandler(2, (cpu) => describeThumbInstruction(cpu, createBitReader(opcode, THUMB_DECODED_BITS))),
    };
};
