// Relative to the data directory, which iOS moves between app versions.
export const PHOTO_DIRECTORY = 'photos';

export const getPhotoPath = (photoId, extension) =>
  `${PHOTO_DIRECTORY}/${photoId}.${extension}`;

export const getLogoPath = logoId => `logos/${logoId}.png`;

export const getReportDirectory = jobId => `reports/${jobId}`;
