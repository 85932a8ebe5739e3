/**
 * Compiles generated source, which sees the properties of `scope` as constants. No ROM data enters such source.
 * They are copied to locals, because within nested loops V8 does not treat an array from an enclosing scope as a constant.
 */
export const compileFunction = (signature, body, scope) => {
    const names = Object.keys(scope).filter((name) => body.includes(name));
    const locals = names.map((name) => `const ${name} = ${name}Binding;`).join('');
    // eslint-disable-next-line no-new-func
    const createFunction = new Function(...names.map((name) => `${name}Binding`), `'use strict'; return function ${signature} {${locals} ${body}};`);

    return createFunction(...names.map((name) => scope[name]));
};
