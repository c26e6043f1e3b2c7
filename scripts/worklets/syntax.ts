import ts from 'typescript';

export type FunctionNode =
  ts.ArrowFunction | ts.FunctionDeclaration | ts.FunctionExpression | ts.MethodDeclaration;

export function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isArrowFunction(node) ||
    ts.isFunctionDeclaration(node) ||
    ts.isFunctionExpression(node) ||
    ts.isMethodDeclaration(node)
  );
}

/** `root` and every node below it, in source order. Type annotations are skipped. */
export function listNodes(root: ts.Node): ts.Node[] {
  const nodes: ts.Node[] = [];
  function visitNode(node: ts.Node): void {
    if (!ts.isTypeNode(node)) {
      nodes.push(node);
      ts.forEachChild(node, visitNode);
    }
  }
  visitNode(root);
  return nodes;
}

export function isInside(node: ts.Node, ancestor: ts.Node): boolean {
  return ts.findAncestor(node, (candidate) => candidate === ancestor) !== undefined;
}

export function findEnclosingFunction(node: ts.Node): FunctionNode | undefined {
  return ts.findAncestor(node.parent, isFunctionNode);
}

/** `name` for both `name()` and `object.name()`. */
export function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

export function hasWorkletDirective({ body }: FunctionNode): boolean {
  const statement = body && ts.isBlock(body) ? body.statements[0] : undefined;
  return (
    statement !== undefined &&
    ts.isExpressionStatement(statement) &&
    ts.isStringLiteral(statement.expression) &&
    statement.expression.text === 'worklet'
  );
}

/** The declarations of the value that `identifier` reads. An import is not followed. */
export function getLocalDeclarations(identifier: ts.Node, checker: ts.TypeChecker) {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  return symbol?.declarations ?? [];
}
