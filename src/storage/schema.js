import {STAMP_CORNERS, STAMP_THEMES} from '@constants/stampThemes';
import {LockedFieldError} from '@domain/errors';
import {parseKey} from './keys';

export const SCHEMA_VERSION = 1;

const isString = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isDateTime = value => isString(value) && !isNaN(Date.parse(value));
const isStringArray = value => Array.isArray(value) && value.every(isString);
const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const allowNull = isValid => value => value === null || isValid(value);
const matchOneOf = values => value => values.includes(value);
const matchValues = isValid => value =>
  isObject(value) && Object.values(value).every(isValid);

function matchShape(shape) {
  const fields = Object.entries(shape);
  return value =>
    isObject(value) && fields.every(([name, isValid]) => isValid(value[name]));
}

const isNullableNumber = allowNull(Number.isFinite);
const isNullableString = allowNull(isString);

// Each validator covers the fields whose wrong type would break a screen or a stamp.
const VALIDATORS = {
  schemaVersion: Number.isInteger,
  settings: matchShape({
    companyName: isString,
    logoPath: isNullableString,
    isPro: isBoolean,
    freeExportsUsed: Number.isInteger,
    lastKnownAddress: isNullableString,
  }),
  jobIndex: isStringArray,
  job: matchShape({
    id: isString,
    title: isString,
    startedAt: isDateTime,
    status: matchOneOf(['active', 'closed']),
    themeId: matchOneOf(Object.keys(STAMP_THEMES)),
    stampCorner: matchOneOf(STAMP_CORNERS),
    createdAt: isDateTime,
  }),
  photoIndex: matchShape({
    photoIds: isStringArray,
    nextSortIndex: Number.isInteger,
  }),
  photo: matchShape({
    id: isString,
    jobId: isString,
    filePath: isString,
    source: matchOneOf(['captured', 'imported']),
    takenAt: allowNull(isDateTime),
    utcOffsetMin: isNullableNumber,
    lat: isNullableNumber,
    lng: isNullableNumber,
    accuracyM: isNullableNumber,
    fixTimestamp: allowNull(isDateTime),
    headingDeg: isNullableNumber,
    address: isNullableString,
    label: isString,
    labelSequenceNumber: Number.isInteger,
    note: isString,
    sortIndex: Number.isInteger,
  }),
  exportIndex: matchShape({
    exportIds: isStringArray,
    lastReportPaths: isStringArray,
  }),
  exportLog: isObject,
  journal: matchValues(
    matchShape({photo: matchShape({id: isString, filePath: isString})}),
  ),
  tombstones: matchValues(
    matchShape({type: matchOneOf(['photo', 'job']), id: isString}),
  ),
};

export const isValidRecord = (key, value) =>
  VALIDATORS[parseKey(key).type](value);

/** Returns the value in `text`, or undefined when it is no valid record for `key`. */
export function parseRecord(key, text) {
  try {
    const value = JSON.parse(text);
    return isValidRecord(key, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function assertWritable(patch, writableFields) {
  const lockedField = Object.keys(patch).find(
    name => !writableFields.includes(name),
  );
  if (lockedField !== undefined) {
    throw new LockedFieldError(lockedField);
  }
}

/** Returns `record` itself when `patch` changes nothing, which skips the write. */
export function applyPatch(record, patch) {
  const isChanged = Object.keys(patch).some(
    name => patch[name] !== record[name],
  );
  return isChanged ? {...record, ...patch} : record;
}
