import {SITES} from './sites';

const MINUTES_PER_DAY = 24 * 60;

/** Oldest first. The last job stays active, at the default site. */
export const SAMPLE_JOBS = [
  {
    site: SITES.denver,
    ageMin: 9 * MINUTES_PER_DAY + 95,
    title: 'Move-out inspection, Juniper Court',
    photos: [
      {
        sceneId: 'whiteWall',
        headingDeg: 271.4,
        label: 'Bedroom wall',
        note: 'Hairline crack below the window, about 60 cm long. Not in the move-in record.',
      },
      {sceneId: 'sink', headingDeg: 12.8, label: 'Bathroom vanity'},
      {sceneId: 'breakerPanel', headingDeg: 184.2, label: 'Utility room'},
    ],
  },
  {
    site: SITES.chatham,
    ageMin: 2 * MINUTES_PER_DAY + 50,
    photos: [
      {
        sceneId: 'framing',
        headingDeg: 322.5,
        label: 'Guest house framing',
        note: 'Trusses set and braced. No movement after the storm.',
      },
      {sceneId: 'framing', zoom: 2, headingDeg: 318.9, label: 'Window headers'},
      {
        sceneId: 'roof',
        headingDeg: 4.6,
        label: 'Main roof, south slope',
        note: 'Five shingle tabs are missing and the deck is exposed. Tarp fitted before leaving.',
      },
      {sceneId: 'roof', zoom: 1.8, headingDeg: 7.1, label: 'Exposed deck'},
    ],
  },
  {
    site: SITES.springfield,
    ageMin: 20,
    photos: [
      {
        sceneId: 'doorstep',
        headingDeg: 88.3,
        label: 'Parts delivered',
        note: 'Two boxes at the front door, both undamaged.',
      },
      {
        sceneId: 'sink',
        headingDeg: 47.6,
        label: 'Kitchen sink',
        note: 'Slow drip from the trap. The cabinet floor is stained but sound.',
      },
      {
        sceneId: 'sink',
        zoom: 2,
        headingDeg: 51.2,
        label: 'Kitchen sink',
        note: 'The slip nut is cross-threaded. Replace it with its washer.',
      },
      {
        sceneId: 'breakerPanel',
        headingDeg: 203.9,
        label: 'Main panel',
        note: 'Disposal circuit tested after the leak.',
      },
      {sceneId: 'whiteWall', headingDeg: 135, label: 'Dining room wall'},
      {sceneId: 'roof', headingDeg: 268.7, label: 'Vent stack'},
    ],
  },
];
