/** Checks that the release JavaScript builds for Hermes and holds no preview code. */
import {runChecks} from './checks/project.mjs';
import {checkReleaseBundle} from './checks/releaseBundle.mjs';
import {checkRuntimeGlobals} from './checks/runtimeGlobals.mjs';

await runChecks({
  'Runtime globals': checkRuntimeGlobals,
  'Android release bundle': () => checkReleaseBundle('android'),
  'iOS release bundle': () => checkReleaseBundle('ios'),
});
