import {layOutHeader, layOutRunningHeader} from './header';
import {addLocationBlocks} from './locationBlocks';
import {createPageList} from './pageList';
import {addPhotoBlocks} from './photoBlocks';

/** Returns one `{header, runningHeader, blocks}` per page, with one of the headers null. */
export function paginateReport(content) {
  const header = layOutHeader(content);
  const runningHeader = layOutRunningHeader(content);
  const pageList = createPageList({
    firstBodyHeight: content.paper.contentHeight - header.height,
    bodyHeight: content.paper.contentHeight - runningHeader.height,
  });
  addPhotoBlocks(pageList, content);
  if (content.map) {
    addLocationBlocks(pageList, content);
  }
  return pageList.pages.map((blocks, index) => ({
    header: index === 0 ? header : null,
    runningHeader: index === 0 ? null : runningHeader,
    blocks,
  }));
}
