import {execFileSync} from 'node:child_process';
import {version} from '../../package.json';

// Babel inlines the key, so each case compiles the adapter in its own process.
const PRINT_CONFIG_SCRIPT = `
  const filename = require.resolve('./src/services/appConfig.js');
  const {code} = require('@babel/core').transformFileSync(filename);
  const adapter = {};
  const requireFromAdapter = require('node:module').createRequire(filename);
  new Function('exports', 'require', code)(adapter, requireFromAdapter);
  console.log(JSON.stringify(adapter.createAppConfig()));
`;

function buildAppConfig(mapApiKey) {
  const output = execFileSync(process.execPath, ['-e', PRINT_CONFIG_SCRIPT], {
    cwd: `${__dirname}/../..`,
    env: {...process.env, MAPS_STATIC_API_KEY: mapApiKey},
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output.trim().split('\n').pop());
}

test('has the package version and the map key of the build', () => {
  expect(buildAppConfig('test-key')).toEqual({version, mapApiKey: 'test-key'});
});

test('reports an empty map key as null', () => {
  expect(buildAppConfig('').mapApiKey).toBeNull();
});
