/**
 * Compiles the sources as Metro does for a phone, and fails if a worklet would throw on the UI thread.
 * Neither Jest nor a browser can show this, because both run worklets as ordinary functions.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type NodePath, parseSync, transformFileSync, traverse, type types } from '@babel/core';

const SOURCE_DIRECTORY = path.resolve('src');
const WORKLET_SOURCE = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;
/** The other packages export no worklets. */
const WORKLET_PACKAGE = /react-native-(skia|reanimated|gesture-handler|worklets)$/;
/** These run their function arguments on the UI thread. */
const WORKLET_CONSUMER =
  /^(useAnimated(Style|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|scheduleOnUI|modify|on(Begin|Start|Update|End|Finalize|Touches\w+))$/;
const BABEL_OPTIONS = { babelrc: false, configFile: false } as const;
const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  supportsReactCompiler: true,
  supportsStaticESM: true,
};

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file))
  .map((file) => path.join(SOURCE_DIRECTORY, file));
const programsByFile = new Map<string, NodePath>();

/** Parses the generated code again, so that positions and bindings are those of the output. */
function compileFile(file: string): NodePath | undefined {
  if (!programsByFile.has(file)) {
    const result = transformFileSync(file, { ...BABEL_OPTIONS, presets: ['babel-preset-expo'], caller: METRO_CALLER });
    const ast = parseSync(result?.code ?? '', BABEL_OPTIONS);
    if (ast) traverse(ast, { Program: (program) => void programsByFile.set(file, program) });
  }
  return programsByFile.get(file);
}

function resolveImport(file: string, specifier: string): string | undefined {
  const base = path.resolve(path.dirname(file), specifier.replace(/^@\//, `${SOURCE_DIRECTORY}/`));
  return [`${base}.ts`, `${base}.tsx`].find((candidate) => sourceFiles.includes(candidate));
}

/** Follows imports and React Compiler's temporaries. A worklet compiles to a factory call, and so is not a function. */
function isPlainFunction(file: string, node: NodePath<types.Node | null | undefined> | undefined): boolean {
  if (node?.isVariableDeclarator()) return isPlainFunction(file, node.get('init'));
  if (node?.isAssignmentExpression()) return isPlainFunction(file, node.get('right'));
  if (node?.isIdentifier()) {
    const binding = node.scope.getBinding(node.node.name);
    if (!binding || binding.kind === 'param') return false;
    return [binding.path, ...binding.constantViolations].some((source) => isPlainFunction(file, source));
  }
  if (node?.isImportSpecifier() && node.parent.type === 'ImportDeclaration') {
    const importedFile = resolveImport(file, node.parent.source.value);
    if (!importedFile) return !WORKLET_PACKAGE.test(node.parent.source.value);
    return isPlainFunction(
      importedFile,
      compileFile(importedFile)?.scope.getBinding(String(node.get('imported')))?.path,
    );
  }
  return node?.isFunction() ?? false;
}

function isScheduledOnJavaScriptThread(reference: NodePath): boolean {
  const argument = reference.find((node) => node.listKey === 'arguments' || node.isFunction());
  return argument?.key === 0 && String(argument.parentPath?.get('callee')) === 'scheduleOnRN';
}

function isInParameters(reference: NodePath, factory: NodePath): boolean {
  return reference.find((node) => node.listKey === 'params')?.parentPath?.getFunctionParent() === factory;
}

/** `factory` is the function that the worklets plugin wraps around a worklet. Its parameters are the captured values. */
function findCaptureProblem(file: string, factory: NodePath<types.FunctionExpression>, name: string): string | null {
  const outerBinding = factory.parentPath.scope.getBinding(name);
  if (!outerBinding) return null;
  const references = factory.scope.bindings[name].referencePaths.filter((node) => node.getFunctionParent() !== factory);
  if (isPlainFunction(file, outerBinding.path)) {
    return references.every(isScheduledOnJavaScriptThread) ? null : 'is not a worklet';
  }
  const isInSameFunction = outerBinding.path.getFunctionParent() === factory.getFunctionParent();
  if (isInSameFunction && Number(outerBinding.identifier.start) > Number(factory.node.start)) {
    return 'is captured before its definition';
  }
  return references.some((node) => isInParameters(node, factory)) ? 'is undefined in a default parameter' : null;
}

const problems: string[] = [];
let workletCount = 0;
for (const file of sourceFiles.filter((candidate) => WORKLET_SOURCE.test(readFileSync(candidate, 'utf8')))) {
  compileFile(file)?.traverse({
    FunctionExpression(factory) {
      const workletName = factory.node.id?.name.match(/^(.+\d)Factory$/)?.[1];
      if (!workletName) return;
      workletCount += 1;
      for (const [name, { kind }] of Object.entries(factory.scope.bindings)) {
        const problem = kind === 'param' && findCaptureProblem(file, factory, name);
        if (problem) problems.push(`${path.relative('.', file)}: in ${workletName}, ${name} ${problem}`);
      }
    },
    CallExpression(call) {
      const callee = call.get('callee');
      const name = String(callee.isMemberExpression() ? callee.get('property') : callee);
      if (WORKLET_CONSUMER.test(name) && call.get('arguments').some((argument) => isPlainFunction(file, argument))) {
        problems.push(`${path.relative('.', file)}: an argument of ${name} is not a worklet`);
      }
    },
    ObjectProperty(property) {
      if (property.get('key').isIdentifier({ name: 'drawLayer' }) && isPlainFunction(file, property.get('value'))) {
        problems.push(`${path.relative('.', file)}: drawLayer is not a worklet`);
      }
    },
  });
}
if (workletCount === 0) throw new Error('Found no worklet factory: the output of the worklets plugin has changed');
if (problems.length > 0) throw new Error(problems.join('\n'));
console.log(`${workletCount} worklets checked`);
