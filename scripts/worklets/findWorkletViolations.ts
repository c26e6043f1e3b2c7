import path from 'node:path';

import ts from 'typescript';

import { createOriginResolver, type OriginResolver } from './createOriginResolver';
import {
  findEnclosingFunction,
  type FunctionNode,
  getCalleeName,
  getLocalDeclarations,
  hasWorkletDirective,
  isFunctionNode,
  isInside,
  listNodes,
} from './syntax';
import { findUiCallbacks } from './uiCallbacks';

/** Declaration files of JavaScript's built-ins and of the libraries that exist on the UI thread. */
const UI_LIBRARY_PATTERN =
  /\/node_modules\/(typescript\/lib|@types\/node|react-native-reanimated|react-native-worklets)\/|\/gestureStateManager\.d\.ts$/;

const JS_THREAD_SCHEDULERS = new Set(['scheduleOnRN', 'runOnJS']);

export interface WorkletViolation {
  /** `file:line`, relative to the working directory. */
  location: string;
  message: string;
}

interface Analysis {
  checker: ts.TypeChecker;
  resolveOrigins: OriginResolver;
  worklets: Set<ts.Node>;
}

function formatLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('.', sourceFile.fileName)}:${line + 1}`;
}

function createViolation(node: ts.Node, problem: string): WorkletViolation {
  const [firstLine] = node.getText().split('\n');
  return { location: formatLocation(node), message: `"${firstLine}" ${problem}` };
}

function isLibraryNode(node: ts.Node): boolean {
  return UI_LIBRARY_PATTERN.test(node.getSourceFile().fileName);
}

function isInsideWorklet(node: ts.Node, { worklets }: Analysis): boolean {
  return ts.findAncestor(node, (ancestor) => worklets.has(ancestor)) !== undefined;
}

function checkRunsOnUiThread(node: ts.Node, analysis: Analysis): WorkletViolation[] {
  return analysis
    .resolveOrigins(node)
    .filter((origin) => !isLibraryNode(origin) && !isInsideWorklet(origin, analysis))
    .slice(0, 1)
    .map((origin) =>
      createViolation(
        node,
        `runs on the UI thread, but ${formatLocation(origin)} is not a worklet`,
      ),
    );
}

function checkCall(call: ts.CallExpression, analysis: Analysis): WorkletViolation[] {
  const { checker, resolveOrigins } = analysis;
  if (JS_THREAD_SCHEDULERS.has(getCalleeName(call))) {
    return call.arguments
      .slice(0, 1)
      .filter((target) => isFunctionNode(target) && !hasWorkletDirective(target))
      .map((target) => createViolation(target, 'must be defined outside the worklet'));
  }
  // A built-in such as `map` calls its callback. Calls in the app's functions are checked there.
  const callbacks = resolveOrigins(call.expression).some(isLibraryNode)
    ? call.arguments.filter(
        (node) => checker.getTypeAtLocation(node).getCallSignatures().length > 0,
      )
    : [];
  return [call.expression, ...callbacks].flatMap((node) => checkRunsOnUiThread(node, analysis));
}

/** The declaration of the variable or function that `identifier` captures from outside `worklet`. */
function findCapturedDeclaration(identifier: ts.Node, worklet: FunctionNode, analysis: Analysis) {
  return getLocalDeclarations(identifier, analysis.checker).find(
    (declaration) =>
      declaration.getSourceFile() === worklet.getSourceFile() &&
      !isInside(declaration, worklet) &&
      (ts.isVariableDeclaration(declaration) ||
        ts.isBindingElement(declaration) ||
        ts.isParameter(declaration) ||
        ts.isImportSpecifier(declaration) ||
        ts.isFunctionDeclaration(declaration)),
  );
}

/** The function whose execution creates `node`. A `useMemo` factory runs as part of its caller. */
function findCreatingFunction(node: ts.Node): FunctionNode | undefined {
  const enclosingFunction = findEnclosingFunction(node);
  const parent = enclosingFunction?.parent;
  return parent && ts.isCallExpression(parent) && getCalleeName(parent) === 'useMemo'
    ? findCreatingFunction(parent)
    : enclosingFunction;
}

function checkCaptures(worklet: FunctionNode, analysis: Analysis): WorkletViolation[] {
  return listNodes(worklet)
    .filter(ts.isIdentifier)
    .flatMap((identifier) => {
      const declaration = findCapturedDeclaration(identifier, worklet, analysis);
      if (!declaration) {
        return [];
      }
      if (worklet.parameters.some((parameter) => isInside(identifier, parameter))) {
        return createViolation(identifier, 'is not yet captured when a parameter default runs');
      }
      // The plugin turns a worklet declaration into a constant, which is not hoisted.
      const isHoisted =
        ts.isFunctionDeclaration(declaration) && !analysis.worklets.has(declaration);
      const isDeclaredLater =
        declaration.end > worklet.getStart() &&
        findCreatingFunction(declaration) === findCreatingFunction(worklet);
      return isDeclaredLater && !isHoisted
        ? createViolation(identifier, 'is declared after the worklet, which captures undefined')
        : [];
    });
}

/** Finds code that throws on a phone's UI thread but runs in Jest and in a browser. */
export function findWorkletViolations(program: ts.Program): WorkletViolation[] {
  const checker = program.getTypeChecker();
  const nodes = program
    .getSourceFiles()
    .filter((file) => !file.isDeclarationFile && !program.isSourceFileFromExternalLibrary(file))
    .flatMap(listNodes);
  const calls = nodes.filter(ts.isCallExpression);
  const uiCallbacks = calls.flatMap((call) => findUiCallbacks(call, checker));
  const worklets = new Set([
    ...nodes.filter(isFunctionNode).filter(hasWorkletDirective),
    ...uiCallbacks.flatMap((callback) => callback.automaticWorklet ?? []),
  ]);
  const analysis = { checker, worklets, resolveOrigins: createOriginResolver(nodes, checker) };

  const violations = [
    ...uiCallbacks.flatMap((callback) => checkRunsOnUiThread(callback.node, analysis)),
    ...calls
      .filter((call) => isInsideWorklet(call, analysis))
      .flatMap((call) => checkCall(call, analysis)),
    ...[...worklets].flatMap((worklet) => checkCaptures(worklet, analysis)),
  ];
  return [...new Map(violations.map((entry) => [entry.location + entry.message, entry])).values()];
}
