/** Checks the native projects as far as is possible without a platform SDK. */
import {checkAutolinking} from './checks/autolinking.mjs';
import {checkDeclarations} from './checks/declarations.mjs';
import {runChecks} from './checks/project.mjs';
import {checkSyntax} from './checks/syntax.mjs';
import {checkXcodeProject} from './checks/xcodeProject.mjs';

await runChecks({
  'Android autolinking': () => checkAutolinking('android'),
  'iOS autolinking': () => checkAutolinking('ios'),
  'Native file syntax': checkSyntax,
  'Native module declarations': checkDeclarations,
  'Xcode version, fonts and permission texts': checkXcodeProject,
});
