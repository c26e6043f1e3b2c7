import ts from 'typescript';

import { type FunctionNode, getCalleeName, getLocalDeclarations, isFunctionNode } from './syntax';

/** The arguments that each Reanimated or Worklets function runs on the UI thread. */
const CALLBACK_INDEXES = new Map([
  ['useAnimatedProps', [0]],
  ['useAnimatedReaction', [0, 1]],
  ['useAnimatedScrollHandler', [0]],
  ['useAnimatedStyle', [0]],
  ['useDerivedValue', [0]],
  ['useFrameCallback', [0]],
  ['withCallback', [0]],
  ['withDecay', [1]],
  ['withRepeat', [3]],
  ['withSpring', [2]],
  ['withTiming', [2]],
  ['runOnUI', [0]],
  ['runOnUIAsync', [0]],
  ['runOnUISync', [0]],
  ['scheduleOnUI', [0]],
]);

const GESTURE_METHOD_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

export interface UiCallback {
  node: ts.Node;
  /** The function that the Babel plugin converts to a worklet without a directive, if any. */
  automaticWorklet: FunctionNode | undefined;
}

function getChainStart(expression: ts.Expression): ts.Expression {
  return ts.isCallExpression(expression) || ts.isPropertyAccessExpression(expression)
    ? getChainStart(expression.expression)
    : expression;
}

function runsOnJsThread(call: ts.CallExpression): boolean {
  let chain: ts.Node = call;
  while (ts.isPropertyAccessExpression(chain.parent) && ts.isCallExpression(chain.parent.parent)) {
    chain = chain.parent.parent;
  }
  return chain.getText().includes('.runOnJS(true)');
}

function isGestureCallbackSetter(call: ts.CallExpression, checker: ts.TypeChecker): boolean {
  if (!GESTURE_METHOD_PATTERN.test(getCalleeName(call))) {
    return false;
  }
  const fileName = checker.getResolvedSignature(call)?.declaration?.getSourceFile().fileName ?? '';
  return fileName.includes('/react-native-gesture-handler/') && !runsOnJsThread(call);
}

/** The plugin converts a function literal, or a function that a name in the same file holds. */
function findAutomaticWorklet(node: ts.Node, checker: ts.TypeChecker): FunctionNode | undefined {
  if (isFunctionNode(node)) {
    return node;
  }
  if (ts.isVariableDeclaration(node) && node.initializer) {
    return findAutomaticWorklet(node.initializer, checker);
  }
  const [declaration] = ts.isIdentifier(node) ? getLocalDeclarations(node, checker) : [];
  return declaration && findAutomaticWorklet(declaration, checker);
}

/** `useAnimatedScrollHandler` also takes an object of callbacks. */
function expandHandlers(argument: ts.Expression): ts.Node[] {
  if (!ts.isObjectLiteralExpression(argument)) {
    return [argument];
  }
  return argument.properties.map((property) => {
    if (ts.isPropertyAssignment(property)) {
      return property.initializer;
    }
    return ts.isShorthandPropertyAssignment(property) ? property.name : property;
  });
}

/** The arguments of `call` that a library runs on the UI thread. */
export function findUiCallbacks(call: ts.CallExpression, checker: ts.TypeChecker): UiCallback[] {
  const isGesture = isGestureCallbackSetter(call, checker);
  const indexes = isGesture ? [0] : (CALLBACK_INDEXES.get(getCalleeName(call)) ?? []);
  // The plugin recognizes a gesture only in a method chain that starts at `Gesture`.
  const isRecognized = !isGesture || getChainStart(call).getText() === 'Gesture';
  return call.arguments
    .filter((_argument, index) => indexes.includes(index))
    .flatMap(expandHandlers)
    .map((node) => ({
      node,
      automaticWorklet: isRecognized ? findAutomaticWorklet(node, checker) : undefined,
    }));
}
