import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import plist from '@expo/plist';
import {DOMParser} from '@xmldom/xmldom';
import xcode from 'xcode';
import {listFiles, readJson, readText, resolvePath} from './project.mjs';

registerDynamicLanguage({kotlin, swift});

/** Tree-sitter recovers with an ERROR node, or with an empty token for a missing one. */
function findSyntaxError(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return node;
  }
  return node.children().map(findSyntaxError).find(Boolean);
}

function parseSource(language, filePath) {
  const errorNode = findSyntaxError(parse(language, readText(filePath)).root());
  if (errorNode) {
    throw new Error(
      `Syntax error on line ${errorNode.range().start.line + 1}.`,
    );
  }
}

function parseXml(filePath) {
  const onError = (level, message) => {
    throw new Error(message);
  };
  return new DOMParser({onError}).parseFromString(
    readText(filePath),
    'text/xml',
  );
}

export function parsePlist(filePath) {
  // The plist parser ignores malformed XML.
  parseXml(filePath);
  return plist.default.parse(readText(filePath));
}

export function parseStrings(filePath) {
  const entries = readText(filePath)
    .split('\n')
    .filter(Boolean)
    .map(line => {
      const match = line.match(/^"(\w+)" = "((?:[^"\\]|\\.)+)";$/);
      if (!match) {
        throw new Error(`Expected "key" = "value"; but found: ${line}`);
      }
      return match.slice(1);
    });
  return Object.fromEntries(entries);
}

export const parseXcodeProject = filePath =>
  xcode.project(resolvePath(filePath)).parseSync();

const PARSERS_BY_EXTENSION = {
  '.json': readJson,
  '.kt': filePath => parseSource('kotlin', filePath),
  '.pbxproj': parseXcodeProject,
  '.plist': parsePlist,
  '.strings': parseStrings,
  '.swift': filePath => parseSource('swift', filePath),
  '.xcprivacy': parsePlist,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

export function checkSyntax() {
  return ['android', 'ios', 'modules'].flatMap(listFiles).flatMap(filePath => {
    try {
      PARSERS_BY_EXTENSION[path.extname(filePath)]?.(filePath);
      return [];
    } catch (error) {
      return [`${filePath}: ${error.message}`];
    }
  });
}
