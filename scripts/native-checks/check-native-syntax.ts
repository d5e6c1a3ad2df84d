import { readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles } from './project-tools';

const LANGUAGE_BY_SUFFIX = { '.swift': 'swift', '.kt': 'kotlin' };

/** The parser reports unexpected text as an ERROR node and a missing token as a leaf of zero width. */
function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index)) return [node];
  return node.children().flatMap(findErrorNodes);
}

export function checkNativeSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return Object.entries(LANGUAGE_BY_SUFFIX).flatMap(([suffix, language]) =>
    [...listFiles('modules', suffix), ...listFiles('targets', suffix)].flatMap((filePath) =>
      findErrorNodes(parse(language, readFileSync(filePath, 'utf8')).root()).map(
        (node) => `Syntax error at ${filePath}:${node.range().start.line + 1}`,
      ),
    ),
  );
}
