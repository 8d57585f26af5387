import { describe, expect, test } from 'vitest';

import {
  findSyntaxErrorLines,
  readNativeInterface,
  readTypeScriptInterface,
} from './moduleInterface';

const EXPECTED_INTERFACE = {
  functions: ['async open(uri: string, size: Size)', 'getName()'],
  records: ['Size { width: number }'],
};

const SOURCES = {
  swift: `
    struct Size: Record {
      @Field var width: Int = 0
      var unexportedHeight: Int = 0
    }
    func definition() -> ModuleDefinition {
      Function("getName") { names.map { (name: String) in name } }
      AsyncFunction("open") { (uri: URL, size: Size) in open(uri) }.runOnQueue(queue)
    }`,
  kotlin: `
    @OptimizedRecord class Size : Record {
      @Field var width: Int = 0
      var unexportedHeight: Int = 0
    }
    fun definition() = ModuleDefinition {
      Function("getName") { names.map { name: String -> name } }
      AsyncFunction("open") { uri: Uri, size: Size -> load(uri) }.runOnQueue(queue)
    }`,
};

describe.each(['swift', 'kotlin'] as const)('%s', (language) => {
  test('readNativeInterface lists exported functions and fields only', () => {
    expect(readNativeInterface(language, [SOURCES[language]])).toEqual(EXPECTED_INTERFACE);
  });

  test('findSyntaxErrorLines finds a missing and an unexpected token', () => {
    const source = SOURCES[language];
    expect(findSyntaxErrorLines(language, source)).toEqual([]);
    expect(findSyntaxErrorLines(language, source.replace('(queue)', '(queue'))).not.toEqual([]);
    expect(findSyntaxErrorLines(language, source.replace('= 0', '= 0 )'))).toContain(3);
  });
});

test('readTypeScriptInterface lists methods and records', () => {
  const source = `
    interface Size { width: number }
    interface Codec { getName(): string; open(uri: string, size: Size): Promise<void> }`;
  expect(readTypeScriptInterface(source)).toEqual(EXPECTED_INTERFACE);
});
