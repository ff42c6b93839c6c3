import {Lang, parse} from '@ast-grep/napi';
import {listFiles, readText} from './project.mjs';

/** Matches the Kotlin and Swift DSLs, capturing the name and the parameter list. */
const FUNCTION_PATTERN =
  /^\s*(?:Async)?Function\("(\w+)"\)(?: Coroutine)? \{\s*\(?((?:\w+: [\w?]+,?\s*)*)/gm;

const formatFunction = (name, arity) => `function ${name} with arity ${arity}`;
const formatEvent = name => `event ${name}`;
const getStringValue = node => node.text().slice(1, -1);

function describeCall(call) {
  const name = call.getMatch('FUNCTION').text();
  const args = call.getMultipleMatches('ARGS').filter(node => node.isNamed());
  return name === 'addListener'
    ? formatEvent(getStringValue(args[0]))
    : formatFunction(name, args.length);
}

/** Returns `{moduleName, members}` for each native module that the file loads. */
function findUsages(filePath) {
  const root = parse(Lang.JavaScript, readText(filePath)).root();
  return root.findAll('requireNativeModule($NAME)').map(call => {
    const variableName = call.parent().field('name')?.text();
    if (!/^\w+$/.test(variableName ?? '')) {
      throw new Error(
        `${filePath} must assign requireNativeModule() to a variable.`,
      );
    }
    return {
      moduleName: getStringValue(call.getMatch('NAME')),
      members: root
        .findAll(`${variableName}.$FUNCTION($$$ARGS)`)
        .map(describeCall),
    };
  });
}

function findDeclaredMembers(source) {
  const functions = [...source.matchAll(FUNCTION_PATTERN)].map(
    ([, name, parameters]) =>
      formatFunction(name, parameters.split(':').length - 1),
  );
  const eventNames =
    source.match(/^\s*Events\((.*)\)/m)?.[1].match(/\w+/g) ?? [];
  return [...functions, ...eventNames.map(formatEvent)];
}

function checkNativeSource({moduleName, members}, extension) {
  const filePath = listFiles('modules').find(
    candidate =>
      candidate.endsWith(extension) &&
      readText(candidate).includes(`Name("${moduleName}")`),
  );
  if (!filePath) {
    return [`No ${extension} file declares the module ${moduleName}.`];
  }
  const source = readText(filePath);
  const declaredMembers = findDeclaredMembers(source);
  const sentEvents = [...source.matchAll(/sendEvent\(\s*"(\w+)"/g)].map(
    ([, name]) => formatEvent(name),
  );
  return [...new Set([...members, ...sentEvents])]
    .filter(member => !declaredMembers.includes(member))
    .map(member => `${filePath} does not declare ${member}.`);
}

export function checkDeclarations() {
  const usages = listFiles('src/services')
    .filter(filePath => filePath.endsWith('.js'))
    .flatMap(findUsages);
  if (usages.length === 0) {
    return ['No requireNativeModule() call was found in src/services.'];
  }
  return usages.flatMap(usage =>
    ['.kt', '.swift'].flatMap(extension => checkNativeSource(usage, extension)),
  );
}
