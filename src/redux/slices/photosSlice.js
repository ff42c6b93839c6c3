import {createSlice, original} from '@reduxjs/toolkit';
import {compareSortIndex} from '@domain/collections';
import {jobRemoved} from './jobsSlice';

function mergePhotos(photos, changedPhotos) {
  const changedIds = new Set(changedPhotos.map(photo => photo.id));
  return photos
    .filter(photo => !changedIds.has(photo.id))
    .concat(changedPhotos)
    .sort(compareSortIndex);
}

// Maps the id of each loaded job to its photos in order. The reducers read through
// original(), because a draft would wrap each of a large job's photos in a proxy.
export const photosSlice = createSlice({
  name: 'photos',
  initialState: {},
  reducers: {
    photosLoaded(state, {payload: {jobId, photos}}) {
      state[jobId] = photos;
    },
    photosChanged(state, {payload: changedPhotos}) {
      const photosByJobId = original(state);
      for (const jobId of new Set(changedPhotos.map(photo => photo.jobId))) {
        if (photosByJobId[jobId]) {
          state[jobId] = mergePhotos(
            photosByJobId[jobId],
            changedPhotos.filter(photo => photo.jobId === jobId),
          );
        }
      }
    },
    photosRemoved(state, {payload: {jobId, photoIds}}) {
      const photos = original(state)[jobId];
      if (photos) {
        state[jobId] = photos.filter(photo => !photoIds.includes(photo.id));
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(jobRemoved, (state, {payload: jobId}) => {
      delete state[jobId];
    }),
});

export const {photosLoaded, photosChanged, photosRemoved} = photosSlice.actions;
