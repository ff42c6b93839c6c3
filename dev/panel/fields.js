import {SITES} from '../samples/sites';
import {SCENES} from '../scenes/scenes';

// A field has `getValue(state)` and `createPatch(value, state)`. With
// `options`, pairs of a value and its text, it is a list; else an input.

const createField = (key, label, properties) => ({
  label,
  getValue: state => state[key],
  createPatch: value => ({[key]: value}),
  ...properties,
});

const createChoice = (key, label, texts) =>
  createField(key, label, {options: Object.entries(texts)});

const createBooleanOptions = (trueText, falseText) => ({
  options: [
    [true, trueText],
    [false, falseText],
  ],
});

const createNumberInput = (min, max, attributes) => ({
  input: {type: 'number', step: 'any', min, max, ...attributes},
});

const createNestedField = (key, property, label, properties) => ({
  label,
  getValue: state => state[key]?.[property] ?? properties.fallback,
  createPatch: (value, state) => ({
    [key]: {...state[key], [property]: value ?? undefined},
  }),
  isDisabled: state => state[key] === null,
  ...properties,
});

const createFixField = (...args) => createNestedField('locationFix', ...args);

const REQUIRED = {required: true};
const REQUEST_MODES = {success: 'Works', error: 'Fails', hang: 'Never answers'};
const PERMISSIONS = {granted: 'Granted', denied: 'Denied'};

const SITE_FIELD = {
  label: 'Site',
  isWide: true,
  options: [
    ...Object.entries(SITES).map(([id, site]) => [
      id,
      site.geocoderResult.address,
    ]),
    [null, 'No fix'],
  ],
  getValue({locationFix: fix}) {
    const isAtSite = id =>
      SITES[id].position.lat === fix.lat && SITES[id].position.lng === fix.lng;
    return fix && (Object.keys(SITES).find(isAtSite) ?? 'Custom position');
  },
  createPatch(siteId, {locationFix}) {
    if (siteId === null) {
      return {locationFix: null};
    }
    const {position, ...patch} = SITES[siteId];
    return {...patch, locationFix: {accuracyM: 6, ...locationFix, ...position}};
  },
};

const CAMERA_SOURCE_FIELD = {
  label: 'Source',
  isWide: true,
  options: [
    ['scenes', 'All scenes in turn'],
    ...Object.entries(SCENES).map(([id, {title}]) => [id, title]),
    ['webcam', 'Webcam'],
  ],
  getValue: state => (state.cameraImageUrl ? 'Image file' : state.cameraSource),
  createPatch: cameraSource => ({cameraSource, cameraImageUrl: null}),
};

const SERVICE_FAULTS_FIELD = {
  label: 'Service faults (JSON)',
  isWide: true,
  input: {placeholder: '{"pdfRenderer.renderPdf": "hang"}'},
  getValue: ({serviceFaults}) =>
    Object.keys(serviceFaults ?? {}).length > 0
      ? JSON.stringify(serviceFaults)
      : null,
  createPatch: json => ({serviceFaults: JSON.parse(json) ?? {}}),
};

export const FIELD_GROUPS = {
  Position: [
    SITE_FIELD,
    createFixField('lat', 'Latitude', createNumberInput(-90, 90, REQUIRED)),
    createFixField('lng', 'Longitude', createNumberInput(-180, 180, REQUIRED)),
    createFixField(
      'accuracyM',
      'Accuracy (m)',
      createNumberInput(0.1, 100000, REQUIRED),
    ),
    createFixField(
      'ageMs',
      'Fix age (ms)',
      createNumberInput(0, undefined, {placeholder: 'Live'}),
    ),
    createField(
      'isLocationEnabled',
      'Location switch',
      createBooleanOptions('On', 'Off'),
    ),
    createFixField('isMock', 'Mock location', {
      ...createBooleanOptions('Yes', 'No'),
      fallback: false,
    }),
  ],
  'Address and compass': [
    createNestedField('geocoderResult', 'address', 'Address', {
      input: REQUIRED,
      isWide: true,
    }),
    createNestedField('geocoderResult', 'street', 'Street', {
      input: {placeholder: 'None'},
    }),
    createChoice('geocoderMode', 'Address lookup', REQUEST_MODES),
    createField(
      'headingDeg',
      'Heading (°)',
      createNumberInput(0, 360, {placeholder: 'No compass'}),
    ),
    createChoice('headingRef', 'North', {true: 'True', magnetic: 'Magnetic'}),
  ],
  Camera: [
    CAMERA_SOURCE_FIELD,
    createChoice('cameraState', 'Sensor', {
      ready: 'Ready',
      interrupted: 'Interrupted',
      error: 'Error',
    }),
    createField(
      'captureDelayMs',
      'Capture delay (ms)',
      createNumberInput(0, 600000, REQUIRED),
    ),
  ],
  'App and permissions': [
    createChoice('cameraPermission', 'Camera access', PERMISSIONS),
    createChoice('locationPermission', 'Location access', {
      ...PERMISSIONS,
      approximate: 'Approximate',
    }),
    createChoice('languageCode', 'Language', {en: 'English', es: 'Spanish'}),
    createChoice('regionCode', 'Region', {
      US: 'United States',
      MX: 'Mexico',
      ES: 'Spain',
      AU: 'Australia',
    }),
    createChoice('appState', 'App state', {
      active: 'Active',
      background: 'Background',
    }),
  ],
  'Network and store': [
    createField(
      'isOnline',
      'Network',
      createBooleanOptions('Online', 'Offline'),
    ),
    createChoice('staticMapMode', 'Map', REQUEST_MODES),
    createChoice('billingMode', 'Store', {
      ...REQUEST_MODES,
      pending: 'Pending',
      cancelled: 'Cancelled',
    }),
    createField(
      'isProOwned',
      'Pro purchase',
      createBooleanOptions('Owned', 'Not owned'),
    ),
    SERVICE_FAULTS_FIELD,
  ],
  'Clock and disk': [
    createField('clockStartTime', 'Clock start (ISO 8601)', {
      input: {placeholder: 'Real time'},
      isWide: true,
    }),
    createField('timeZone', 'Time zone', {
      options: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map(
        id => [id, id],
      ),
      isWide: true,
    }),
    createChoice('fileWriteMode', 'File writes', {
      success: 'Work',
      lowDiskSpace: 'Low space',
      error: 'Fail',
    }),
    createChoice('recordWriteMode', 'Record writes', {
      success: 'Work',
      error: 'Fail',
    }),
  ],
};
