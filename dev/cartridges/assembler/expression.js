const TOKEN_PATTERN = /\$[\da-f]+|'.'|[\w.]+|<<|>>|\S/gi;

const BINARY_OPERATORS = new Map([
    ['|', {precedence: 1, apply: (left, right) => left | right}],
    ['^', {precedence: 2, apply: (left, right) => left ^ right}],
    ['&', {precedence: 3, apply: (left, right) => left & right}],
    ['<<', {precedence: 4, apply: (left, right) => left << right}],
    ['>>', {precedence: 4, apply: (left, right) => Math.floor(left / 2 ** right)}],
    ['+', {precedence: 5, apply: (left, right) => left + right}],
    ['-', {precedence: 5, apply: (left, right) => left - right}],
    ['*', {precedence: 6, apply: (left, right) => left * right}],
    ['/', {precedence: 6, apply: (left, right) => Math.trunc(left / right)}],
    ['%', {precedence: 6, apply: (left, right) => left % right}],
]);

const UNARY_OPERATORS = new Map([
    ['+', (value) => value],
    ['-', (value) => 0 - value],
    ['~', (value) => ~value],
    ['high', (value) => (value >> 8) & 0xff],
    ['low', (value) => value & 0xff],
]);

const parseNumber = (token) => {
    const value = Number(token.replace('$', '0x'));

    if (!Number.isInteger(value)) {
        throw new Error(`Invalid number "${token}"`);
    }

    return value;
};

/** Evaluates an integer expression with C's precedence. `resolveSymbol(name)` supplies the value of each symbol and of `@`. */
export const evaluateExpression = (text, resolveSymbol) => {
    const tokens = text.match(TOKEN_PATTERN) ?? [];
    const createSyntaxError = () => new Error(`Invalid expression "${text}"`);

    const parseOperand = () => {
        const token = tokens.shift() ?? '';

        if (UNARY_OPERATORS.has(token)) {
            return UNARY_OPERATORS.get(token)(parseOperand());
        }

        if (token === '(') {
            const value = parseOperation(0);

            if (tokens.shift() !== ')') {
                throw createSyntaxError();
            }

            return value;
        }

        if (/^[\d$]/.test(token)) {
            return parseNumber(token);
        }

        if (/^'.'$/.test(token)) {
            return token.charCodeAt(1);
        }

        if (/^[\w.@]/.test(token)) {
            return resolveSymbol(token);
        }

        throw createSyntaxError();
    };

    const parseOperation = (outerPrecedence) => {
        let value = parseOperand();

        while (BINARY_OPERATORS.get(tokens[0])?.precedence > outerPrecedence) {
            const {precedence, apply} = BINARY_OPERATORS.get(tokens.shift());

            value = apply(value, parseOperation(precedence));
        }

        return value;
    };

    const result = parseOperation(0);

    if (tokens.length > 0) {
        throw createSyntaxError();
    }

    return result;
};
