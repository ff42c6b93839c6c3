import {createClock} from '@services/clock';
import {installNativeModuleMocks} from '../support/nativeModuleMocks';

let nativeModule;

beforeEach(() => {
  nativeModule = installNativeModuleMocks().StamplineClock;
});

test.each([
  ['America/Chicago', -18000, -300],
  ['America/St_Johns', -9000, -150],
  ['Europe/London', 0, 0],
  ['Asia/Kathmandu', 20700, 345],
])(
  'reads %s in whole milliseconds and minutes',
  (tzId, utcOffsetSeconds, utcOffsetMin) => {
    nativeModule.readTime.mockReturnValue({
      epochMs: 1741963379999.7,
      tzId,
      utcOffsetSeconds,
    });

    expect(createClock().readTime()).toEqual({
      epochMs: 1741963379999,
      tzId,
      utcOffsetMin,
    });
  },
);

test('has the new id and offset on the first read after a zone change', () => {
  const {readTime} = createClock();
  expect(readTime()).toMatchObject({
    tzId: 'America/Chicago',
    utcOffsetMin: -300,
  });

  nativeModule.readTime.mockReturnValue({
    epochMs: 1,
    tzId: 'America/Denver',
    utcOffsetSeconds: -21600,
  });

  expect(readTime()).toMatchObject({
    tzId: 'America/Denver',
    utcOffsetMin: -360,
  });
});
