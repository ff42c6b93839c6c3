// Registers the native half of every library that the adapters use.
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
import './share';
import './viewShot';
import './visionCamera';
