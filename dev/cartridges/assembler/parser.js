const CODE_BEFORE_COMMENT = /^(?:"[^"]*"|'.'|[^;])*/;
const LABEL = /^(\.?[a-z_]\w*):\s*/i;
const CONSTANT = /^([a-z_]\w*)\s*=\s*(.+)$/i;
const INSTRUCTION = /^(\S+)\s*(.*)$/;
const OPERAND = /(?:"[^"]*"|'.'|\[[^\]]*\]|\{[^}]*\}|[^,])+/g;

/** Splits at commas, except those inside quotes, brackets or braces. */
export const splitOperands = (text) => (text.match(OPERAND) ?? []).map((operand) => operand.trim());

const parseLine = (line, location) => {
    const text = line.match(CODE_BEFORE_COMMENT)[0].trim();
    const label = text.match(LABEL)?.[1];
    const body = text.replace(LABEL, '');
    const constant = body.match(CONSTANT);

    if (constant) {
        return {location, text, label, mnemonic: '=', operands: constant.slice(1)};
    }

    const [, mnemonic, operandText = ''] = body.match(INSTRUCTION) ?? [];

    return {location, text, label, mnemonic: mnemonic?.toLowerCase(), operands: splitOperands(operandText)};
};

const parsePart = (text, locationPrefix) => text.split('\n').map((line, index) => parseLine(line, `${locationPrefix}line ${index + 1}`));

/** Parses a string, or an object of named strings, into `{location, text, label, mnemonic, operands}` statements. */
export const parseSource = (source) =>
    typeof source === 'string' ? parsePart(source, '') : Object.entries(source).flatMap(([partName, text]) => parsePart(text, `${partName}, `));
