import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export type NativeLanguage = 'swift' | 'kotlin';

/** What JavaScript sees of a module, with TypeScript's type names. Both lists are sorted. */
export interface ModuleInterface {
  /** For example `async seekReader(readerId: number, timeMs: number)`. */
  functions: string[];
  /** For example `PhotoSize { width: number, height: number }`. */
  records: string[];
}

const TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Data: 'Uint8Array',
  Double: 'number',
  Int: 'number',
  URL: 'string',
  Uri: 'string',
};

const findNodes = (root: SgNode, kind: string) => root.findAll({ rule: { kind } });

/** Each node's text contains `name: Type`. */
function formatDeclarations(nodes: SgNode[]): string {
  const declarations = nodes.map((node) => {
    const [, name, type] = /(\w+): (\w+)/.exec(node.text()) ?? [];
    return `${name}: ${TYPESCRIPT_TYPES[type] ?? type}`;
  });
  return declarations.join(', ');
}

function formatFunction(isAsync: boolean, name: string | undefined, parameters: SgNode[]): string {
  return `${isAsync ? 'async ' : ''}${name}(${formatDeclarations(parameters)})`;
}

function formatRecord(record: SgNode, fields: SgNode[]): string {
  const name = record.children().find((child) => child.kind() === 'type_identifier');
  return `${name?.text()} { ${formatDeclarations(fields)} }`;
}

/** Returns the 1-based lines at which the parser skipped text or had to assume a missing token. */
export function findSyntaxErrorLines(language: NativeLanguage, source: string): number[] {
  const findErrors = (node: SgNode): SgNode[] => {
    const { start, end } = node.range();
    const isError = node.kind() === 'ERROR' || start.index === end.index;
    return isError ? [node] : node.children().flatMap(findErrors);
  };
  return findErrors(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

export function readTypeScriptInterface(source: string): ModuleInterface {
  const root = parse(Lang.TypeScript, source).root();
  const functions = findNodes(root, 'method_signature').map((method) =>
    formatFunction(
      method.text().includes('): Promise<'),
      method.child(0)?.text(),
      findNodes(method, 'required_parameter'),
    ),
  );
  const records = findNodes(root, 'interface_declaration').flatMap((record) => {
    const fields = findNodes(record, 'property_signature');
    return fields.length > 0 ? formatRecord(record, fields) : [];
  });
  return { functions: functions.sort(), records: records.sort() };
}

/** Reads each `Function("name") { parameters }` and `AsyncFunction` of an Expo module definition. */
function readNativeFunctions(language: NativeLanguage, root: SgNode): string[] {
  const parameterRule =
    language === 'swift'
      ? { kind: 'lambda_parameter' }
      : { kind: 'variable_declaration', inside: { kind: 'lambda_parameters' } };

  return findNodes(root, 'call_expression').flatMap((call) => {
    const match = /^(Async)?Function\("(\w+)"\) \{.*\}$/s.exec(call.text());
    if (!match) return [];
    const [lambda] = findNodes(call, 'lambda_literal');
    // Child 0 is the opening brace. Without parameters, child 1 is already the body.
    const header = lambda.child(1);
    const parameters =
      header?.kind() === 'statements' ? [] : header?.findAll({ rule: parameterRule });
    return formatFunction(match[1] !== undefined, match[2], parameters ?? []);
  });
}

function readNativeRecords(root: SgNode): string[] {
  return findNodes(root, 'class_declaration')
    .filter((record) => record.text().includes(': Record {'))
    .map((record) => {
      const properties = findNodes(record, 'property_declaration');
      const fields = properties.filter((property) => property.text().startsWith('@Field'));
      return formatRecord(record, fields);
    });
}

export function readNativeInterface(language: NativeLanguage, sources: string[]): ModuleInterface {
  const roots = sources.map((source) => parse(language, source).root());
  return {
    functions: roots.flatMap((root) => readNativeFunctions(language, root)).sort(),
    records: roots.flatMap(readNativeRecords).sort(),
  };
}
