export const ROUTES = {
  camera: 'Camera',
  jobList: 'JobList',
  jobDetail: 'JobDetail',
  photoView: 'PhotoView',
  settings: 'Settings',
};
