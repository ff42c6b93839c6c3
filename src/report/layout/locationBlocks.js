import {formatAccuracy, formatCoordinates, hasPosition} from '@domain/position';
import {formatNumberRanges} from '../mapMarkers';
import {MAP_SIZE, TEXT_GAP, TEXT_STYLES} from './metrics';
import {addTableBlocks} from './tableBlocks';
import {getTextHeight} from './textLines';

const joinLines = lines => lines.flat().filter(Boolean).join('\n');

function buildMarkerTable({entries, map, translate}) {
  const rows = map.markers.map(marker => [
    marker.label,
    formatNumberRanges(marker.photoNumbers),
    formatCoordinates(marker),
  ]);
  const unlocatedNumbers = entries
    .filter(entry => !hasPosition(entry.photo))
    .map(entry => entry.number);
  if (unlocatedNumbers.length > 0) {
    const numbers = formatNumberRanges(unlocatedNumbers);
    rows.push(['–', numbers, translate('stamp.noLocation')]);
  }
  const columns = [
    {name: translate('report.marker'), fraction: 0.13},
    {name: translate('report.photos'), fraction: 0.6},
    {name: translate('measured.coordinates'), fraction: 0.27},
  ];
  return {columns, rows};
}

/** Repeats the stamp's markers, so that a row never claims more than its stamp. */
function buildCoordinateRow({number, photo, stamp}, translate) {
  const {time, address, position} = Object.fromEntries(
    stamp.lines.map(line => [line.id, line]),
  );
  const coordinates = hasPosition(photo)
    ? formatCoordinates(photo)
    : translate('stamp.noLocation');
  return [
    String(number),
    photo.label,
    joinLines([coordinates, time?.markers, position?.markers]),
    photo.accuracyM === null ? '' : formatAccuracy(photo.accuracyM),
    joinLines([address?.text, address?.markers]),
  ];
}

const buildCoordinateTable = ({entries, translate}) => ({
  columns: [
    {name: translate('photo.image'), fraction: 0.08},
    {name: translate('label.title'), fraction: 0.22},
    {name: translate('measured.coordinates'), fraction: 0.24},
    {name: translate('measured.accuracy'), fraction: 0.12},
    {name: translate('measured.address'), fraction: 0.34},
  ],
  rows: entries.map(entry => buildCoordinateRow(entry, translate)),
});

/** Adds the map with its key, or else the coordinate table, on a new page. */
export function addLocationBlocks(pageList, content) {
  const {map, paper, translate} = content;
  const width = paper.contentWidth;
  const mapImage = map.source ? {source: map.source, ...MAP_SIZE} : null;
  const heading = translate('report.locations');
  const notice = map.isUnavailable ? translate('report.mapUnavailable') : '';
  pageList.startPage();
  pageList.addBlock(
    {locations: {heading, notice, mapImage}},
    getTextHeight(heading, TEXT_STYLES.heading, width) +
      getTextHeight(notice, TEXT_STYLES.body, width) +
      (mapImage ? TEXT_GAP + mapImage.height : 0),
  );
  const buildTable = mapImage ? buildMarkerTable : buildCoordinateTable;
  addTableBlocks(pageList, buildTable(content), width);
}
