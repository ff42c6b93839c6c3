// Registers the native half of every library that the phone entry needs.
import './appState';
import './asyncStorage';
import './blobUtil';
import './expoImage';
import './fs';
import './geolocation';
import './haptics';
import './htmlToPdf';
import './imagePicker';
import './keepAwake';
import './localize';
import './permissions';
import './safeArea';
import './share';
import './viewShot';
import './visionCamera';
