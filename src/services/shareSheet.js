import {Platform} from 'react-native';
import Share from 'react-native-share';
import {toFileUrl} from './fileUrl';

// Save Image would prompt for photo library permission.
const IOS_OPTIONS = {
  excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
};

export function createShareSheet() {
  return {
    async shareFiles({filePaths, mimeType}) {
      const urls = filePaths.map(toFileUrl);
      // Android sends `urls` as ACTION_SEND_MULTIPLE, which fewer apps accept.
      const content = urls.length === 1 ? {url: urls[0]} : {urls};
      await Share.open({
        ...content,
        ...(Platform.OS === 'ios' && IOS_OPTIONS),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
