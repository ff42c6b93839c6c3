import Share from 'react-native-share';
import {toFileUrl} from './fileUrl';

export function createShareSheet() {
  return {
    async shareFiles({filePaths, mimeType}) {
      const urls = filePaths.map(toFileUrl);
      // Android sends `urls` as ACTION_SEND_MULTIPLE, which fewer apps accept.
      const content = urls.length === 1 ? {url: urls[0]} : {urls};
      await Share.open({...content, type: mimeType, failOnCancel: false});
    },
  };
}
