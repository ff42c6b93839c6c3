import {drawBreakerPanel} from './breakerPanel';
import {drawDoorstep} from './doorstep';
import {drawFraming} from './framing';
import {drawRoof} from './roof';
import {drawSink} from './sink';
import {drawWhiteWall} from './whiteWall';

const PORTRAIT = {width: 750, height: 1000};
const LANDSCAPE = {width: 1000, height: 750};

/** The drawn scenes by id, with their size in drawing units. */
export const SCENES = {
  framing: {title: 'House framing', draw: drawFraming, ...PORTRAIT},
  sink: {title: 'Leak under a sink', draw: drawSink, ...PORTRAIT},
  breakerPanel: {title: 'Breaker panel', draw: drawBreakerPanel, ...PORTRAIT},
  roof: {title: 'Roof damage', draw: drawRoof, ...LANDSCAPE},
  doorstep: {title: 'Delivery', draw: drawDoorstep, ...LANDSCAPE},
  whiteWall: {
    title: 'White wall',
    draw: drawWhiteWall,
    vignetteColor: '#00000008',
    ...PORTRAIT,
  },
};
