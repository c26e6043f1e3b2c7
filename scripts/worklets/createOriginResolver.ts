import ts from 'typescript';

import {
  findEnclosingFunction,
  type FunctionNode,
  getCalleeName,
  getLocalDeclarations,
  isFunctionNode,
  listNodes,
} from './syntax';

/**
 * Returns where the value of an expression can come from: function implementations, declarations in
 * libraries, or the last node that could be traced.
 */
export type OriginResolver = (node: ts.Node) => ts.Node[];

/** Pairs a parameter or property declaration with a value that some code supplies for it. */
type Assignment = [declaration: ts.Node, value: ts.Node];

function findArgumentAssignments(call: ts.CallExpression, checker: ts.TypeChecker): Assignment[] {
  const parameters: readonly ts.Node[] =
    checker.getResolvedSignature(call)?.declaration?.parameters ?? [];
  return call.arguments.flatMap((argument, index): Assignment[] =>
    parameters[index] ? [[parameters[index], argument]] : [],
  );
}

function findPropertyAssignments(
  literal: ts.ObjectLiteralExpression | ts.JsxAttributes,
  checker: ts.TypeChecker,
): Assignment[] {
  const expectedType = checker.getContextualType(literal)?.getNonNullableType();
  const properties: readonly (ts.ObjectLiteralElementLike | ts.JsxAttributeLike)[] =
    literal.properties;
  return properties.flatMap((property) => {
    const symbol = property.name && expectedType?.getProperty(property.name.getText());
    return (symbol?.declarations ?? []).map((declaration): Assignment => [declaration, property]);
  });
}

function indexAssignments(nodes: ts.Node[], checker: ts.TypeChecker): Map<ts.Node, ts.Node[]> {
  const assignments = nodes.flatMap((node) => {
    if (ts.isCallExpression(node)) {
      return findArgumentAssignments(node, checker);
    }
    const hasProperties = ts.isObjectLiteralExpression(node) || ts.isJsxAttributes(node);
    return hasProperties ? findPropertyAssignments(node, checker) : [];
  });
  const valuesByDeclaration = new Map<ts.Node, ts.Node[]>();
  for (const [declaration, value] of assignments) {
    valuesByDeclaration.set(declaration, [...(valuesByDeclaration.get(declaration) ?? []), value]);
  }
  return valuesByDeclaration;
}

function listReturnedValues(functionNode: FunctionNode): ts.Node[] {
  const { body } = functionNode;
  if (!body || !ts.isBlock(body)) {
    return body ? [body] : [];
  }
  return listNodes(body)
    .filter(ts.isReturnStatement)
    .filter((statement) => findEnclosingFunction(statement) === functionNode)
    .flatMap((statement) => statement.expression ?? []);
}

/** `nodes` is every node of the app's source files. */
export function createOriginResolver(nodes: ts.Node[], checker: ts.TypeChecker): OriginResolver {
  const valuesByDeclaration = indexAssignments(nodes, checker);

  function listCallResults(call: ts.CallExpression): ts.Node[] | undefined {
    const [firstArgument] = call.arguments;
    if (getCalleeName(call) === 'useCallback' && firstArgument) {
      return [firstArgument];
    }
    const producer =
      getCalleeName(call) === 'useMemo'
        ? firstArgument
        : checker.getResolvedSignature(call)?.declaration;
    return producer && isFunctionNode(producer) && producer.body
      ? listReturnedValues(producer)
      : producer && [producer];
  }

  /** One step back along the data flow, or undefined when `node` cannot be traced further. */
  function listPredecessors(node: ts.Node): readonly ts.Node[] | undefined {
    if (node.getSourceFile().isDeclarationFile) {
      return undefined;
    }
    if (ts.isIdentifier(node)) {
      const declarations = getLocalDeclarations(node, checker);
      return declarations.length > 0 || node.text === 'undefined' ? declarations : undefined;
    }
    if (ts.isPropertyAccessExpression(node) || ts.isShorthandPropertyAssignment(node)) {
      return [node.name];
    }
    if (ts.isImportSpecifier(node) || ts.isImportClause(node)) {
      const alias = node.name && checker.getSymbolAtLocation(node.name);
      return alias && checker.getAliasedSymbol(alias).declarations;
    }
    if (ts.isBindingElement(node) && ts.isObjectBindingPattern(node.parent)) {
      const propertyName = (node.propertyName ?? node.name).getText();
      return checker.getTypeAtLocation(node.parent).getProperty(propertyName)?.declarations;
    }
    if (ts.isParameter(node) || ts.isPropertySignature(node) || ts.isMethodSignature(node)) {
      return valuesByDeclaration.get(node) ?? [];
    }
    if (
      ts.isVariableDeclaration(node) ||
      ts.isPropertyAssignment(node) ||
      ts.isJsxAttribute(node)
    ) {
      return node.initializer && [node.initializer];
    }
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isJsxExpression(node)) {
      return node.expression && [node.expression];
    }
    if (ts.isConditionalExpression(node)) {
      return [node.whenTrue, node.whenFalse];
    }
    return ts.isCallExpression(node) ? listCallResults(node) : undefined;
  }

  return (startNode) => {
    const origins: ts.Node[] = [];
    // A Set iterator also visits the entries that are added during the loop, each once.
    const queue = new Set([startNode]);
    for (const node of queue) {
      const predecessors = listPredecessors(node);
      if (predecessors) {
        predecessors.forEach((predecessor) => queue.add(predecessor));
      } else {
        origins.push(node);
      }
    }
    return origins;
  };
}
